import { lazyPage } from '@/shell/lazyPage';

export default lazyPage('ItemTimePage');
