import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import FormLayout from '../../components/FormLayout';
import Notice from '../../components/Notice';
import SelectField from '../../components/SelectField';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import TextField from '../../components/TextField';
import { useCreateVoucherOrder } from '../../hooks/queries/useVoucherOrders';
import { useForm } from '../../hooks/useForm';
import { useMembership } from '../../hooks/useMembership';
import i18next from '../../i18n';
import type { RouteParams } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { createId } from '../../utils/createId';
import { findOnlyItem } from '../../utils/findOnlyItem';
import { createPositiveIntegerSchema } from '../../utils/validation';
import { MAX_ORDER_QUANTITY } from './orderLimits';

const QUANTITY_MESSAGE = i18next.t('vouchers.order.invalidQuantity', { max: MAX_ORDER_QUANTITY });

const orderSchema = z.object({
  productId: z.string(i18next.t('vouchers.order.missingProduct')),
  quantity: createPositiveIntegerSchema(MAX_ORDER_QUANTITY, QUANTITY_MESSAGE),
});

interface VoucherOrderFormProps {
  products: Schemas['ExamProduct'][];
  defaults: RouteParams['OrderVouchers'];
}

export default function VoucherOrderForm({
  products,
  defaults,
}: VoucherOrderFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMessage } = useSnackbar();
  const { center } = useMembership();
  const orderCreation = useCreateVoucherOrder(center.id);
  const [orderId] = useState(createId);

  const form = useForm({
    initialValues: {
      productId: defaults.productId ?? findOnlyItem(products)?.id ?? null,
      quantity: String(defaults.quantity ?? ''),
    },
    schema: orderSchema,
    async onSubmit(order) {
      // A retry after a lost response returns the stored order, whose quantity can differ.
      const storedOrder = await orderCreation.mutateAsync({ id: orderId, ...order });
      showMessage(t('vouchers.order.done', { count: storedOrder.quantity }));
      navigation.goBack();
    },
  });

  return (
    <FormLayout
      title={t('vouchers.order.title')}
      subtitle={center.name}
      form={form}
      submitLabel={t('vouchers.order.submit')}
    >
      <SelectField
        label={t('vouchers.order.product')}
        options={products.map(({ id, title }) => ({ value: id, label: title }))}
        {...form.getFieldProps('productId')}
      />
      <TextField
        label={t('vouchers.order.quantity')}
        hint={t('vouchers.order.quantityHint', { max: MAX_ORDER_QUANTITY })}
        keyboardType="number-pad"
        autoComplete="off"
        returnKeyType="done"
        {...form.getTextProps('quantity')}
      />
      <Notice message={t('vouchers.order.hint')} />
    </FormLayout>
  );
}
