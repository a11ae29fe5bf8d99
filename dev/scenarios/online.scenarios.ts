import {screen} from '@testing-library/dom';
import {subMinutes} from 'date-fns/subMinutes';
import {insertActivityEntry} from '../../app/database/networkActivityRepository';
import {STAND_IN_SEARCH_KEY} from '../standIn/addresses';
import type {Scenario, ScenarioContext} from './scenario';
import type {ScenarioUser} from './scenarioUser';

const SAMPLE_ACTIVITY = [
  {feature: 'discovery', host: 'api.github.com', ageInMinutes: 1504},
  {feature: 'download', host: 'github.com', ageInMinutes: 1502},
  {feature: 'search', host: 'api.search.brave.com', ageInMinutes: 47},
  {feature: 'search', host: 'api.search.brave.com', ageInMinutes: 44},
  {feature: 'feedback', host: 'feedback.example', ageInMinutes: 6},
] as const;

async function seedActivity({database}: ScenarioContext): Promise<void> {
  for (const {ageInMinutes, ...entry} of SAMPLE_ACTIVITY) {
    const startedAt = subMinutes(Date.now(), ageInMinutes).getTime();
    await insertActivityEntry(database, {...entry, startedAt});
  }
}

async function scrollToOnlineSection({t}: ScenarioUser): Promise<void> {
  (await screen.findByRole('heading', {name: t('online.title')})).scrollIntoView();
}

const ONLINE_SECTION: Omit<Scenario, 'name'> = {
  routes: [{name: 'Settings'}],
  interact: scrollToOnlineSection,
};

export const scenarios: Scenario[] = [
  {...ONLINE_SECTION, name: 'online-defaults'},
  {...ONLINE_SECTION, name: 'online-key-missing', settings: {searchEnabled: true}},
  {
    ...ONLINE_SECTION,
    name: 'online-key-malformed',
    settings: {searchEnabled: true},
    async interact(user) {
      await user.enterText(user.t('online.searchKey.label'), 'API key: BSA1234');
      await user.press(user.t('online.searchKey.save'));
      await user.waitForText(user.t('online.searchKey.malformed'));
      await scrollToOnlineSection(user);
    },
  },
  {
    ...ONLINE_SECTION,
    name: 'online-key-stored',
    settings: {searchEnabled: true},
    async prepare(context) {
      context.services.searchKeyStore.key = STAND_IN_SEARCH_KEY;
      await seedActivity(context);
    },
  },
  {
    ...ONLINE_SECTION,
    name: 'online-offline',
    settings: {discoveryEnabled: true, searchEnabled: true},
    prepare({services}) {
      services.searchKeyStore.key = STAND_IN_SEARCH_KEY;
      services.connectivity.setConnected(false);
    },
  },
  {
    ...ONLINE_SECTION,
    name: 'online-not-configured',
    prepare({services}) {
      services.addresses = {catalogUrl: null, hubUrl: null, searchUrl: null, feedbackUrl: null};
    },
  },
  {name: 'online-activity', routes: [{name: 'NetworkActivity'}], prepare: seedActivity},
  {name: 'online-activity-empty', routes: [{name: 'NetworkActivity'}]},
  {
    name: 'online-activity-cleared',
    routes: [{name: 'NetworkActivity'}],
    prepare: seedActivity,
    async interact({t, press, waitForText}) {
      await press(t('online.activity.clear'));
      await waitForText(t('online.activity.cleared.title'));
    },
  },
];
