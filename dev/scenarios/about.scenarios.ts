import type {Scenario} from './scenario';

export const scenarios: Scenario[] = [
  {name: 'about-welcome', settings: {disclaimerSeen: false}},
  {name: 'about-app', routes: [{name: 'Settings'}, {name: 'About'}]},
  {name: 'about-licences', routes: [{name: 'About'}, {name: 'Licences'}]},
  {
    name: 'about-licence-detail',
    routes: [{name: 'Licences'}, {name: 'LicenceDetail', params: {packageName: 'llama.cpp'}}],
  },
];
