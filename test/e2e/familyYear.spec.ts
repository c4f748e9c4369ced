import { expect } from '@playwright/test';
import type { AppDriver } from './appDriver';
import { test } from './fixtures';

interface BillEntry {
  profileName: string;
  provider: string;
  amountText: string;
  billDate: string;
}

async function fillNewBill(app: AppDriver, bill: BillEntry): Promise<void> {
  await app.pressControl('Enter a bill');
  await app.pressRow(bill.profileName, 'radio');
  await app.typeText('Provider', bill.provider);
  await app.typeText('Amount', bill.amountText);
  await app.pickDate('Bill date', bill.billDate);
}

async function saveAndGoBack(app: AppDriver): Promise<void> {
  await app.pressControl('Save');
  await app.pressControl('Back');
}

async function changeDentistItem(
  app: AppDriver,
  amountText: string,
): Promise<void> {
  await app.pressRow('Zahnarzt West');
  await app.typeText('Reimbursed amount', amountText);
  await app.pressControl('Apply');
}

test("follows a family's previous year on the free tier in January", async ({
  app,
  page,
}) => {
  const { t } = app;

  await test.step('create two profiles', async () => {
    await app.openApp('empty', '2027-01-09');
    await app.pressControl(t('onboarding:start'));
    await app.typeText('Name', 'Anna');
    await app.pressControl('50%', 'radio');
    await app.pressControl('Done');
    await app.pressControl('Profiles');
    await app.pressControl('Add profile');
    await app.typeText('Name', 'Mia');
    await app.pressControl('80%', 'radio');
    await saveAndGoBack(app);
  });

  await test.step('record a dentist bill, a care bill and a child’s bill', async () => {
    await fillNewBill(app, {
      profileName: 'Anna',
      provider: 'Zahnarzt West',
      amountText: '1000',
      billDate: '2026-05-10',
    });
    await saveAndGoBack(app);
    await fillNewBill(app, {
      profileName: 'Anna',
      provider: 'Pflegedienst Ost',
      amountText: '2000',
      billDate: '2026-09-01',
    });
    await app.pressControl(t('common:category.care'), 'radio');
    await app.typeText(t('common:carePart.health'), '1200');
    await app.typeText(t('common:carePart.care'), '800');
    await saveAndGoBack(app);
    await fillNewBill(app, {
      profileName: 'Mia',
      provider: 'Kinderarzt Süd',
      amountText: '100',
      billDate: '2026-12-20',
    });
    await saveAndGoBack(app);
    await expect(app.getControl(/^Open from 2026/)).toContainText('€3,100.00');
  });

  await test.step('raise a rate to 70 % from July', async () => {
    await app.pressControl('Profiles');
    await app.pressRow('Anna');
    await app.pressControl('70%', 'radio');
    await app.pressControl('Save');
    await app.pickDate(t('profiles:change.date'), '2026-07-01');
    await app.pressControl(t('profiles:change.confirm'));
    await app.pressControl('Back');
  });

  await test.step('submit all bills to both payers', async () => {
    await app.pressRow('Open from 2026');
    await app.pressControl('Select');
    await app.pressControl('Select all');
    await app.pressControl('Mark as submitted');
    await app.pressControl('Save submission');
    await app.pressControl('Back');
  });

  await test.step('log a notice with a cut and a deductible', async () => {
    await app.pressControl('Log a notice');
    await app.pressRow('Submission of');
    await changeDentistItem(app, '400');
    await app.typeText('Deductible withheld', '150');
    // 400 + 1,400 + 80 - 150
    await app.typeText('Total paid', '1730');
    await app.checkScreen('january-notice', 'Matches the total paid');
    await app.pressControl('Save');
    // The cut of 100, and 500 + 600 + 20 from the insurer.
    await app.checkScreen(
      'january-outstanding',
      'plus €1,220.00 from earlier years',
    );
  });

  await test.step('object, and log the correction', async () => {
    await app.pressRow(t('home:tasks.action.settle'));
    await app.pressControl(t('billDetail:objection.benefits.action'));
    await app.pressControl(t('billDetail:objection.confirm'));
    await app.checkScreen('january-objected', t('billDetail:claim.addAnswer'));
    await app.pressRow(
      t('billDetail:claim.showNotice.benefits', { date: '9 Jan' }),
    );
    await app.pressRow('Log a correction');
    await changeDentistItem(app, '480');
    await app.typeText('Total paid', '1810');
    await app.pressControl('Save');
    await app.checkScreen(
      'january-correction',
      t('notices:correction.replaces'),
    );
  });

  await page.reload();

  await expect(
    page.getByText('plus €1,140.00 from earlier years'),
  ).toBeVisible();
});
