// Words are lowercase and have no accents or vowel marks, as `splitWords` returns them.

/** Words that say little about a question's subject, in English, French, Spanish and Arabic. */
export const FUNCTION_WORDS = [
  'a an the i me my we us our you your u ur it its they this that there is are am was be do does did ' +
    'can could will would should may have has get got to of in on at for from with by about and or if ' +
    'any some what which who how s t please pls want need like know tell so also',
  'le la les l un une des de du d je j nous vous tu il y est sont etes que qu quel quelle quels ' +
    'quelles ce c et en au aux pour avec par votre vos mon ma comment puis peut avez',
  'el los las una del al yo usted ustedes su sus tus es son esta estan cual cuales como puedo ' +
    'tienen hacen para por con se mi',
  'هل ما ماذا من في على الى عن مع هو هي انا انتم لديكم عندكم كيف يمكن يمكنني يوجد',
].flatMap(words => words.split(' '));

export const GREETINGS = (
  'hi hello hey good morning afternoon evening bonjour bonsoir salut hola buenas buenos tardes ' +
  'مرحبا اهلا السلام عليكم'
).split(' ');

/** Words that thank or say goodbye. */
export const CLOSINGS =
  'thanks thank thx ok okay alright bye goodbye merci beaucoup revoir gracias muchas vale adios شكرا جزيلا السلامة'.split(
    ' ',
  );

/** The words of a group count as the same word. */
export const SYNONYM_GROUPS = [
  'price cost much fee charge rate tuition expensive prix combien coute tarif frais precio cuanto cuesta سعر اسعار ثمن تكلفة رسوم',
  'hour open close shut horaire heure ouvert ouvrez fermez horario hora abren cierran abierto ساعات مواعيد تفتحون دوام',
  'when time date quand cuando متى وقت',
  'where location located address directions find based adresse ou situe donde direccion ubicacion اين عنوان عنوانكم مكان مكانكم',
  'deliver delivery ship shipping bring dispatch livraison livrez livrer envio envian entrega entregan توصيل توصلون شحن',
  'pay payment payer paiement pagar pago دفع ادفع',
  'contact phone call reach telephone contacter joindre contacto contactar telefono llamar تواصل اتواصل اتصال هاتف',
  'order buy purchase commander commande acheter pedir pedido comprar طلب اطلب شراء',
  'refund return exchange remboursement retour reembolso devolucion devolver استرجاع ارجاع',
  'enrol enroll enrolment enrollment register registration admission apply application inscrire inscription inscribir inscripcion inscribo تسجيل اسجل',
  'child children kid daughter enfant hijo hija طفل طفلي ابني',
  'booking reserve reservation appointment reserver rendez reservar reserva cita حجز احجز',
  'discount promo promotion reduce reduction remise descuento promocion خصم تخفيض',
  'bulk wholesale wholesaler gros grossiste mayoreo mayorista جملة بالجملة',
  'warranty guarantee garantie garantia ضمان',
  'repair fix mend reparer reparation reparar reparacion arreglar تصليح اصلاح',
  'job vacancy hiring emploi recrutez empleo وظيفة وظائف',
  'photo picture image foto صورة صور',
  'food meal eat repas nourriture comida طعام وجبة',
  'start begin commence debut empieza comienza يبدا تبدا',
  'shop store boutique magasin tienda متجر محل',
  'far near distance loin pres lejos cerca بعيد قريب',
  'car vehicle voiture coche carro سيارة',
  'wifi internet انترنت',
].map(words => words.split(' '));

/** Words that give a question's kind but not its subject. Each also stands for its synonyms. */
export const GENERIC_WORDS = (
  'price when where order long many take make sell offer available work ' +
  'far shop accept provide give send serve include ' +
  'vendez proposez acceptez disponible venden ofrecen aceptan كم تبيعون تقبلون متاح متوفر'
).split(' ');
