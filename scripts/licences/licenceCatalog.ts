import type {LicenceNotice} from '../../app/domain/licences';
import {readEmbeddedNotices} from './embeddedNotices';
import {readPackageNotices} from './packageNotices';

/** Most packages share their paragraphs, so each distinct one is stored once. */
interface LicenceCatalog {
  packages: {name: string; licence: string; paragraphIndices: number[]}[];
  paragraphs: string[];
}

/** Several installed versions of a package become one notice with the paragraphs of all. */
function mergeVersions(notices: LicenceNotice[]): LicenceNotice[] {
  const noticesByName = new Map<string, LicenceNotice>();
  for (const notice of notices) {
    const knownParagraphs = noticesByName.get(notice.name)?.paragraphs ?? [];
    const newParagraphs = notice.paragraphs.filter(text => !knownParagraphs.includes(text));
    noticesByName.set(notice.name, {...notice, paragraphs: [...knownParagraphs, ...newParagraphs]});
  }
  return [...noticesByName.values()];
}

export function buildLicenceCatalog(): LicenceCatalog {
  const packageNotices = mergeVersions(readPackageNotices()).sort((first, second) =>
    first.name.localeCompare(second.name, 'en', {ignorePunctuation: true}),
  );
  const notices = [...readEmbeddedNotices(), ...packageNotices];
  const distinctParagraphs = [...new Set(notices.flatMap(notice => notice.paragraphs))];
  return {
    packages: notices.map(({name, licence, paragraphs}) => ({
      name,
      licence,
      paragraphIndices: paragraphs.map(paragraph => distinctParagraphs.indexOf(paragraph)),
    })),
    paragraphs: distinctParagraphs,
  };
}
