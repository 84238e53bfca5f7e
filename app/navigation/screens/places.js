import { EditLocation } from '../../screens/EditLocation';
import { EditSite } from '../../screens/EditSite';
import { Locations } from '../../screens/Locations';
import { SiteDetail } from '../../screens/SiteDetail';
import { Sites } from '../../screens/Sites';

export default [
  { name: 'Locations', component: Locations, title: 'locations.title' },
  {
    name: 'EditLocation',
    component: EditLocation,
    title: ({ id }, t) => t(id ? 'locations.edit' : 'locations.add'),
  },
  { name: 'Sites', component: Sites, title: 'sites.title' },
  { name: 'SiteDetail', component: SiteDetail, title: 'sites.detailTitle' },
  { name: 'EditSite', component: EditSite, title: ({ site }, t) => t(site ? 'sites.edit' : 'sites.add') },
];
