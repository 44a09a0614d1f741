import { withoutTrailingZeros } from '@goldsilver/domain/format';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { Action, fileBody, ImportButton, type Item, List, Page, useCommonFields, useFormat } from '~/ui';

function SaveProduct({ item }: { item?: Item }): ReactNode {
  const { t } = useLingui();
  const { metal, grams, purity, amount } = useCommonFields();
  return (
    <Action
      wide
      main={!item}
      submit={t`Save`}
      testId={item ? 'edit' : 'add'}
      label={item ? t`Edit` : t`Add a product`}
      fields={{
        titleFa: { label: t`Persian title`, initial: item?.titleFa },
        titleEn: { label: t`English title`, initial: item?.titleEn },
        kind: {
          label: t`Kind`,
          initial: item?.kind,
          choices: { goldBar: t`Gold bar`, silverBar: t`Silver bar`, jewellery: t`Jewellery` },
        },
        metal: { ...metal, initial: item?.metal },
        weightGrams: { ...grams, initial: withoutTrailingZeros(item?.weightGrams ?? '') },
        purity: { ...purity, initial: item?.purity },
        makingFeeRial: { ...amount, label: t`Making fee (rials)`, initial: item?.makingFeeRial },
        stock: {
          label: t`In stock`,
          kind: 'whole',
          optional: true,
          hint: item && t`Leave it empty to keep the present stock.`,
        },
        sku: {
          label: t`Product code`,
          kind: 'code',
          initial: item?.sku,
          hint: item && t`Another code makes a new product.`,
        },
        active: { label: t`State`, initial: item?.active, choices: { true: t`On sale`, false: t`Hidden` } },
      }}
      send={(values) =>
        api.post('/operator/products', {
          body: {
            ...values,
            purity: Number(values.purity),
            stock: values.stock ? Number(values.stock) : undefined,
            active: values.active === 'true',
          },
        })
      }
    />
  );
}

export function ProductsPage(): ReactNode {
  const { t } = useLingui();
  const { language } = useFormat();
  return (
    <Page
      title={t`Products`}
      tools={
        <>
          <ImportButton label={t`Import`} url="/operator/products/import" />
          <SaveProduct />
        </>
      }
    >
      <List
        url="/operator/products"
        omit={[language === 'fa' ? 'titleEn' : 'titleFa']}
        actions={(item) => (
          <>
            <SaveProduct item={item} />
            <Action
              testId="picture"
              label={t`Picture`}
              submit={t`Save`}
              fields={{ file: { label: t`Picture`, kind: 'file' } }}
              send={({ file }) =>
                api.post('/operator/products/{id}/picture', { path: { id: item.id }, body: fileBody(file) })
              }
            />
          </>
        )}
      />
    </Page>
  );
}
