import { normalizeSearchText } from '../../../utils/textSearch';
import { ITEM_FIELDS, type ItemField } from '../inputSchemas';

/** Header names for each field, in tiers. A later tier applies only when no column has a name from an earlier one. */
const NAME_TIERS: Record<ItemField, string[]> = {
  name: [
    'name, item name, product name, nom, nom du produit, nom de l’article, nombre, nombre del producto, الاسم, اسم الصنف, اسم المنتج',
    'item, items, product, products, goods, title, article, produit, désignation, libellé, artículo, producto, الصنف, المنتج, السلعة',
    'description, item description, product description, particulars, descripción, الوصف, البيان',
  ],
  sku: [
    'sku, sku code, sku no, ugs',
    'code, item code, product code, stock code, item no, item number, part no, part number, ref, reference, code article, código, referencia, الرمز, الكود, رمز الصنف, كود الصنف',
    'barcode, ean, upc, code-barres, código de barras, الباركود',
    'id, item id, product id',
  ],
  unit: [
    'unit, uom, unit of measure, measure, unité, unidad, unidad de medida, الوحدة',
  ],
  unitCost: [
    'unit cost, cost price, cost per unit, cost per item, purchase price, buying price, coût unitaire, prix d’achat, coste unitario, costo unitario, precio de compra, precio de costo, تكلفة الوحدة, سعر الشراء, سعر التكلفة',
    'cost, coût, coste, costo, التكلفة',
    'unit price, price per unit, price each, prix unitaire, precio unitario, سعر الوحدة',
    'price, rate, prix, precio, السعر',
  ],
  qty: [
    'quantity, qty, quantity in stock, qty in stock, quantity on hand, qty on hand, stock quantity, stock qty, stock, in stock, on hand, stock on hand, current stock, stock level, quantité, qté, en stock, cantidad, existencias, الكمية, المخزون',
    'count, units, balance, available, opening stock, closing stock, unidades, العدد, الرصيد',
  ],
  reorderLevel: [
    'reorder level, reorder point, reorder at, seuil d’alerte, nivel de reposición, punto de pedido, حد إعادة الطلب, حد الطلب',
    'reorder, min, minimum, min stock, minimum stock, min qty, minimum quantity, min level, low stock level, low stock alert, threshold, seuil, stock minimum, stock min, mínimo, stock mínimo, الحد الأدنى',
  ],
};

interface ColumnMatch {
  field: ItemField;
  tier: number;
}

const MATCHES_BY_NAME = new Map<string, ColumnMatch>(
  ITEM_FIELDS.flatMap(field =>
    NAME_TIERS[field].flatMap((names, tier) =>
      names
        .split(',')
        .map(name => [normalizeColumnName(name), { field, tier }] as const),
    ),
  ),
);

export function matchColumnName(name: string): ColumnMatch | undefined {
  return MATCHES_BY_NAME.get(normalizeColumnName(name));
}

/** Ignores case, accents, spacing, punctuation and a bracketed suffix, as in "Unit_Cost (NGN)". */
function normalizeColumnName(name: string): string {
  return normalizeSearchText(name).replace(/[([].*|[^\p{L}\p{N}]/gu, '');
}
