import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';

export default function UnknownRoute(): ReactElement {
  return <NotFoundScreen />;
}
