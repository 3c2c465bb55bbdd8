import { useTranslation } from 'react-i18next';

const FILL = { flex: 1, width: '100%', border: 0 };

export function CardPage({ url }) {
  const { t } = useTranslation('market');
  return <iframe title={t('checkout.cardPage')} src={url} allow="payment" style={FILL} />;
}
