import fc from 'fast-check';
import { SITE_IDS } from '../../constants/sites';
import { suggestSite } from '../../domain/sites/suggestSite';

test('suggestSite prefers a site that was never used', () => {
  expect(suggestSite(['leftThigh', 'rightBelly'], { leftThigh: 1 })).toBe('rightBelly');
});

test('suggestSite returns the site with the oldest last use', () => {
  expect(suggestSite(['leftThigh', 'rightThigh'], { leftThigh: 20, rightThigh: 10 })).toBe('rightThigh');
});

test('suggestSite breaks a tie by list order, not by selection order', () => {
  expect(suggestSite(['rightBelly', 'rightThigh'], {})).toBe('rightThigh');
});

test('suggestSite ignores a site that is not enabled', () => {
  expect(suggestSite(['rightThigh'], { leftThigh: 10, rightThigh: 20 })).toBe('rightThigh');
});

test('suggestSite returns null without an enabled site', () => {
  expect(suggestSite([], { leftThigh: 10 })).toBeNull();
});

test('following the suggestions uses each enabled site once before any repeats', () => {
  const lastUses = fc.dictionary(fc.constantFrom(...SITE_IDS), fc.integer({ min: 0, max: 99 }));

  fc.assert(
    fc.property(fc.shuffledSubarray([...SITE_IDS], { minLength: 1 }), lastUses, (siteIds, initialUses) => {
      const lastUseBySite = { ...initialUses };

      const usedSiteIds = siteIds.map((_, index) => {
        const siteId = suggestSite(siteIds, lastUseBySite);
        lastUseBySite[siteId] = 100 + index;
        return siteId;
      });

      expect(new Set(usedSiteIds)).toEqual(new Set(siteIds));
    }),
  );
});
