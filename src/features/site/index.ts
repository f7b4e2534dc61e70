export { SiteTab } from './SiteTab';
