import type { Input, Schemas } from '@goldsilver/client';
import type { Metal } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { Action, FileButton, fileBody, ImportButton, type Item, List, Page, useCommonFields } from '~/ui';

function OrderActions({ item: { id, state } }: { item: Item }): ReactNode {
  const { t } = useLingui();
  const move = (
    body: Input<'post', '/operator/store-orders/{id}/state'>['body'],
    command: { requestId: string },
  ): Promise<unknown> => api.post('/operator/store-orders/{id}/state', { ...command, path: { id }, body });
  return (
    <>
      <FileButton label={t`Packing slip`} path={`/operator/store-orders/${id}/slip`} testId="slip" />
      {state === 'paid' && (
        <Action testId="pack" label={t`Packed`} send={(_values, command) => move({ state: 'packed' }, command)} />
      )}
      {state === 'packed' && (
        <Action
          testId="ship"
          label={t`Ship`}
          fields={{ shipmentCode: { label: t`Parcel number`, kind: 'code' } }}
          send={(values, command) => move({ state: 'shipped', ...values }, command)}
        />
      )}
      {state === 'shipped' && (
        <Action
          testId="deliver"
          label={t`Delivered`}
          send={(_values, command) => move({ state: 'delivered' }, command)}
        />
      )}
      {(state === 'paid' || state === 'packed') && (
        <Action
          testId="cancel"
          label={t`Cancel the order`}
          question={t`The customer gets back exactly what they paid.`}
          send={(_values, command) => move({ state: 'cancelled' }, command)}
        />
      )}
    </>
  );
}

export function StoreOrdersPage(): ReactNode {
  const { t } = useLingui();
  return (
    <Page title={t`Store orders`}>
      <List url="/operator/store-orders" actions={(item) => <OrderActions item={item} />} />
    </Page>
  );
}

function SaveProduct({ item }: { item?: Item }): ReactNode {
  const { t } = useLingui();
  const { metal, grams, amount } = useCommonFields();
  return (
    <Action
      main={!item}
      testId={item ? 'edit' : 'add'}
      label={item ? t`Edit` : t`Add a product`}
      fields={{
        sku: { label: t`Product code`, kind: 'code', initial: item?.sku },
        titleFa: { label: t`Persian title`, initial: item?.titleFa },
        titleEn: { label: t`English title`, initial: item?.titleEn },
        kind: {
          label: t`Type`,
          initial: item?.kind,
          choices: { goldBar: t`Gold bars`, silverBar: t`Silver bars`, jewellery: t`Jewellery` },
        },
        metal: { ...metal, initial: item?.metal },
        weightGrams: { ...grams, initial: item?.weightGrams },
        purity: { label: t`Purity`, kind: 'whole', initial: item?.purity },
        makingFeeRial: { ...amount, label: t`Making fee (rials)`, initial: item?.makingFeeRial },
        stock: {
          label: t`In stock`,
          kind: 'whole',
          optional: true,
          hint: item && t`Leave it empty to keep the present stock.`,
        },
        active: { label: t`State`, initial: item?.active, choices: { true: t`On sale`, false: t`Hidden` } },
      }}
      send={(values) =>
        api.post('/operator/products', {
          body: {
            ...values,
            kind: values.kind as Schemas['Product']['kind'],
            metal: values.metal as Metal,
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
        actions={(item) => (
          <>
            <SaveProduct item={item} />
            <Action
              testId="picture"
              label={t`Picture`}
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
