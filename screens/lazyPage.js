/** @import { PageComponent, PageEntry } from './PageStack' */
import { lazyComponent } from '../src/pages/lazyComponent';

/**
 * The part of a page's entry that names its code, which the website fetches apart from the rest.
 * @template {string} Name
 * @param {Name} name
 * @param {() => Promise<Record<Name, PageComponent>>} importPage
 * @returns {Pick<PageEntry, 'Page' | 'preload'>}
 */
export function lazyPage(name, importPage) {
  const Page = lazyComponent(async () => (await importPage())[name]);
  return { Page, preload: Page.preload };
}
