import type {Page} from '@playwright/test';
import {buildLibraryBundle} from '../../support/buildLibraryBundle';
import type {LibraryRecords} from '../../support/libraryRecords';

/** Finds and operates the app's controls by their accessible names. */
export class AppDriver {
  constructor(private readonly page: Page) {}

  /** Starts the app anew on the screen with this URL. */
  async launch(url = '/') {
    await this.page.goto(url);
    await this.getByTestId('screen-header').waitFor({timeout: 90_000});
  }

  /** Replaces the bundled library from the next launch on. */
  async useLibrary(library: LibraryRecords) {
    const {manifest, bytes} = buildLibraryBundle(library);
    await this.page.route('**/content/manifest.json', route =>
      route.fulfill({json: manifest}),
    );
    await this.page.route('**/content/library.db', route =>
      route.fulfill({body: bytes}),
    );
  }

  getButton(name: string | RegExp) {
    const options = {name, exact: true};
    return this.page
      .getByRole('button', options)
      .or(this.page.getByRole('radio', options));
  }

  getTab(name: string) {
    return this.page.getByRole('tab', {name, exact: true});
  }

  getSelectedTab() {
    return this.page.getByRole('tab', {selected: true});
  }

  // Screens lower in the stack stay mounted, so these two keep visible matches only.

  getByText(text: string | RegExp) {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  getByTestId(testId: string) {
    return this.page.getByTestId(testId).filter({visible: true});
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).first().tap();
  }

  async search(query: string) {
    await this.page.getByRole('searchbox').fill(query);
  }

  async openFirstResult() {
    await this.getByTestId('search-result').getByRole('button').first().tap();
  }

  /** Ends on the Bookmarks tab, with the last id on top. */
  async bookmarkArticles(...articleIds: string[]) {
    for (const id of articleIds) {
      await this.launch(`/article/${id}`);
      await this.tapButton('Dodaj zakładkę');
      await this.getButton('Usuń zakładkę').waitFor();
    }
    await this.tapButton('Wstecz');
    await this.getTab('Zakładki').tap();
  }

  async saveNote(text: string) {
    await this.tapButton(/^(Dodaj|Edytuj) notatkę$/);
    await this.page.getByRole('textbox').fill(text);
    await this.tapButton('Zapisz');
    await this.page.getByRole('textbox').waitFor({state: 'detached'});
  }

  /** Waits until the open article appears under "Czytaj dalej" on the hidden Home screen. */
  async waitForVisit() {
    await this.page
      .getByText('Czytaj dalej', {exact: true})
      .waitFor({state: 'attached'});
  }
}
