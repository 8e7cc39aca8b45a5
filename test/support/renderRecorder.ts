// A Jest setup file: React looks for the DevTools hook once, when its renderer is loaded.

/** The fiber flag that React sets when it has called a component. React DevTools reads the same flag. */
const PERFORMED_WORK_FLAG = 1;

let commitListener = null;

globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_rendererId, root) => commitListener?.(root.current),
};

function collectRenders(fiber, renders) {
  const component = fiber.type?.render ?? fiber.type;
  if (typeof component === 'function' && fiber.flags & PERFORMED_WORK_FLAG) {
    renders.push({ componentName: component.name, props: fiber.memoizedProps });
  }
  // A skipped subtree is shared with the previous commit, and still has that commit's flags.
  if (fiber.child === fiber.alternate?.child) return;
  for (let child = fiber.child; child; child = child.sibling) collectRenders(child, renders);
}

/** Returns a `{ componentName, props }` entry for each render that React commits while `action` runs. */
export async function recordRenders(action) {
  const renders = [];
  commitListener = (rootFiber) => collectRenders(rootFiber, renders);
  await action();
  commitListener = null;
  return renders;
}
