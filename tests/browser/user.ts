import { expect, type Locator, type Page } from '@playwright/test';

import type { TemplateId } from '../../src/domain/records';

type Name = string | RegExp;

/** What a user sees and does on one page. Screens that lie beneath the open one do not count. */
export class User {
  constructor(readonly page: Page) {}

  private role(role: Parameters<Page['getByRole']>[0], name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  button = (name: Name) => this.role('button', name);
  radio = (name: Name) => this.role('radio', name);
  checkbox = (name: Name) => this.role('checkbox', name);
  heading = (name: Name) => this.role('heading', name);
  tab = (name: Name) => this.role('tab', name);
  dialog = () => this.page.getByRole('dialog');
  text = (text: Name) => this.page.getByText(text).filter({ visible: true });
  part = (testId: string) => this.page.getByTestId(testId).filter({ visible: true });
  field = (label: string) => this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  day = (date: string) => this.page.getByRole('button').and(this.part(`day-${date}`));
  days = () => this.page.getByRole('button').and(this.page.getByTestId(/^day-\d/));

  press = (name: Name) => this.button(name).tap();
  answer = (name: string) => this.dialog().getByRole('button', { name, exact: true }).tap();

  async fill(fields: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(fields)) await this.field(label).fill(value);
  }

  async open(route = '/'): Promise<void> {
    await this.page.goto(route);
    await expect(this.page.getByRole('heading', { level: 1 })).toBeVisible();
  }

  async setUp(template: TemplateId, cycleStart: string, crew = 'A'): Promise<void> {
    await this.part(`template-${template}`).tap();
    await this.part('cycle-start').fill(cycleStart);
    await this.press('Continue');
    await this.part(`crew-${crew}`).tap();
    await expect(this.heading('Calendar')).toBeVisible();
  }

  /** Fills the open form, saves it, and waits for it to close. */
  async save(fields: Record<string, string> = {}): Promise<void> {
    await this.fill(fields);
    await this.press('Save');
    await expect(this.button('Save')).toBeHidden();
  }

  async addSwap(direction: string, colleague: string, hours: string): Promise<void> {
    await this.press('Add swap');
    await this.radio(direction).tap();
    await this.fill({ Colleague: colleague, Hours: hours });
    await this.press('Save');
    await this.answer('Not now');
  }

  async deleteAll(): Promise<void> {
    await this.tab('Settings').tap();
    await this.press('Delete all data');
    await expect(this.button('Delete everything')).toBeDisabled();
    await this.fill({ 'Type DELETE to confirm': 'DELETE' });
    await this.press('Delete everything');
    await expect(this.heading('Which rotation do you work?')).toBeVisible();
  }

  /** The grid can be swiped once the swipe libraries have arrived. */
  async waitForSwipe(): Promise<void> {
    await expect(
      this.page.locator('[style*="touch-action: pan-y"] [aria-hidden=true] button').first(),
    ).toBeAttached();
  }

  async seesMonth(title: string): Promise<void> {
    await expect(this.part('month-title')).toHaveText(title);
  }

  /** Checks all that a day's spoken label says after its date. */
  async seesDay(date: string, description: string): Promise<void> {
    await expect
      .poll(async () => (await this.day(date).getAttribute('aria-label'))?.split(/\d{4}, /)[1], date)
      .toBe(description);
  }

  /** Checks the shown month from its first day on, a letter a day: Day, Night, Tour, or a dot for off. */
  async seesShifts(letters: string): Promise<void> {
    const letterOf: Record<string, string> = {
      'Day shift': 'D',
      'Night shift': 'N',
      '24-hour tour': 'T',
      Off: '.',
    };
    const shown = async () => {
      const labels = await this.days().evaluateAll((days) => days.map((day) => day.ariaLabel ?? ''));
      return labels
        .slice(0, letters.length)
        .map((label) => letterOf[label.split(', ')[3]!] ?? '?')
        .join('');
    };
    await expect.poll(shown).toBe(letters);
  }

  /** The `data` of a stored document. */
  stored(key: string): Promise<unknown> {
    return this.page.evaluate((name) => JSON.parse(localStorage.getItem(name) ?? '{}').data, key);
  }
}
