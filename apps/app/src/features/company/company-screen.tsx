import { company } from '@trades/domain/company/company';
import { gapText, sellerGaps } from '@trades/domain/invoicing/gaps';
import type { Patch } from '@trades/kernel';
import { Button, Notice, Screen, Tabs, useTheme, useToast } from '@trades/ui';
import type * as z from 'zod';
import { type Fix, useFix, useForm } from '../../platform/forms';
import { useLanguage, useTexts } from '../../platform/language';
import { useUrlState } from '../../platform/navigation/url-state';
import { useCompany, useDevice } from '../../platform/session/device-context';
import { NextNumbers } from '../invoicing/next-numbers';
import { BillingForm, DetailsForm, DocumentsForm } from './company-forms';
import { MailSection } from './mail-section';
import { TAB_SCHEMAS, TABS, type Tab, tabOf } from './tabs';
import { texts } from './texts';

export function CompanyScreen() {
  const fix = useFix();
  return <CompanyTabs key={fix?.operation.id} fix={fix} />;
}

function useTabForm<Values extends Patch<typeof company>>(tab: Tab, schema: z.ZodType<Values, Values>, fix?: Fix) {
  const t = useTexts(texts);
  const toast = useToast();
  const device = useDevice();
  const firm = useCompany();
  return useForm<Values>({
    schema,
    values: schema.parse(firm),
    draft: `company/${tab}`,
    fix: fix && tabOf(Object.keys(fix.values)[0]) === tab ? fix : undefined,
    async onSubmit(_values, changed) {
      await device.patch(company, firm.id, changed);
      toast({ text: t('saved') });
    },
  });
}

function CompanyTabs({ fix }: { fix?: Fix }) {
  const t = useTexts(texts);
  const [tab, setTab] = useUrlState('tab', 'details', TABS);
  const forms = {
    details: useTabForm('details', TAB_SCHEMAS.details, fix),
    billing: useTabForm('billing', TAB_SCHEMAS.billing, fix),
    documents: useTabForm('documents', TAB_SCHEMAS.documents, fix),
  };
  const tabs = TABS.map((value) => ({ value, label: t(`tab.${value}`) }));
  return (
    <Screen
      title={t('company')}
      layout="form"
      back={useTheme().isOffice ? undefined : '/more'}
      toolbar={<Tabs label={t('company')} tabs={tabs} value={tab} onChange={setTab} />}
      mainAction={
        tab !== 'mail' && <Button key={tab} label={t('save')} variant="primary" onPress={forms[tab].submit} />
      }
    >
      <StillMissing tab={tab} onOpen={setTab} />
      {tab === 'details' && <DetailsForm form={forms.details} />}
      {tab === 'billing' && <BillingForm form={forms.billing} />}
      {tab === 'documents' && <DocumentsForm form={forms.documents} />}
      {tab === 'documents' && <NextNumbers />}
      {tab === 'mail' && <MailSection />}
    </Screen>
  );
}

function StillMissing({ tab, onOpen }: { tab: Tab; onOpen(tab: Tab): void }) {
  const t = useTexts(texts);
  const { language } = useLanguage();
  const codes = sellerGaps(useCompany(), 'invoice').map(({ code }) => code);
  if (codes.length === 0) return null;
  const other = codes.map((code) => tabOf(code.split('.')[1])).find((each) => each !== tab);
  return (
    <Notice
      tone="waiting"
      title={t('missing')}
      text={codes.map((code) => gapText(code, language)).join('\n')}
      action={other && <Button label={t('openTab', { tab: t(`tab.${other}`) })} onPress={() => onOpen(other)} />}
    />
  );
}
