export { PanelListScreen as default } from '@/components/panelList/PanelListScreen';
