import type { Text } from '@goldsilver/domain/format';

/** A new database starts with these, and operators then edit their own copies. They are part of a migration, so they never change. */
export const starterArticles: { title: Text; body: Text; video?: string }[] = [
  {
    title: { en: 'Karat and purity', fa: 'عیار یعنی چه؟' },
    body: {
      en: 'Purity is the share of pure metal, in parts per thousand. 18 karat is 750: three quarters gold. A bar is usually 995.\n\nThe gold in your account is counted in grams of 18 karat. A purer bar holds more gold for its weight, so a 1 g bar at 995 equals about 1.327 of those grams.',
      fa: 'عیار، سهم فلز خالص در هر هزار قسمت است. طلای ۱۸ عیار یعنی ۷۵۰؛ سه‌چهارم آن طلاست. عیار شمش معمولاً ۹۹۵ است.\n\nطلای حساب شما به گرمِ ۱۸ عیار شمرده می‌شود. شمش خالص‌تر طلای بیشتری دارد؛ پس یک شمش یک‌گرمی با عیار ۹۹۵ برابر حدود ۱٫۳۲۷ گرم از موجودی شماست.',
    },
  },
  {
    title: { en: 'Why there are two prices', fa: 'چرا دو قیمت داریم؟' },
    body: {
      en: 'You buy at one price and sell at a slightly lower one. The gap is called the spread. Each trade also has a commission, which you see before you confirm.\n\nSo if you buy and sell again at once, you get back a little less than you paid. You gain only when the price rises by more than the spread and both commissions. When the wholesale market is shut, the spread is wider.',
      fa: 'با یک قیمت می‌خرید و با قیمتی کمی پایین‌تر می‌فروشید. هر معامله کارمزدی هم دارد که پیش از تأیید می‌بینید.\n\nپس اگر بخرید و بی‌درنگ بفروشید، کمی کمتر از پرداختی خود پس می‌گیرید. وقتی سود می‌کنید که رشد قیمت از این فاصله و دو کارمزد بیشتر باشد. هنگام تعطیلی بازار مرجع، فاصلهٔ دو قیمت بیشتر است.',
    },
  },
  {
    title: { en: 'Ordering at your own price', fa: 'سفارش با قیمت دلخواه' },
    body: {
      en: 'A limit order waits until the market reaches the price that you set, then fills at that price or a better one. It may never fill.\n\nWhile it waits, its money or metal is set aside. You can cancel at any time, free. A stop-loss is different: it sells when the price falls to your figure, and in a sharp fall it can fill below it.',
      fa: 'این سفارش باز می‌ماند تا بازار به قیمت شما برسد و با همان قیمت یا بهتر انجام می‌شود. ممکن است هرگز انجام نشود.\n\nتا آن زمان، مبلغ یا وزن سفارش مسدود می‌ماند و لغو آن همیشه رایگان است. حد ضرر فرق دارد: با افت قیمت تا عدد شما می‌فروشد و در ریزش تند ممکن است پایین‌تر از آن انجام شود.',
    },
  },
  {
    title: { en: 'When a withdrawal arrives', fa: 'برداشت چه زمانی به حسابم واریز می‌شود؟' },
    body: {
      en: "Withdrawals travel by Paya, the banks' batch system, which runs a few times on each working day. Before you confirm, the app shows the cycle that yours will join.\n\nOne asked for on a Thursday evening or a holiday waits for the next working day. You can cancel until it goes to the bank. If the bank returns it, the whole amount goes back to your wallet.",
      fa: 'برداشت‌ها با سامانهٔ پایا فرستاده می‌شود که در هر روز کاری چند چرخه دارد. پیش از تأیید، چرخهٔ برداشت خود را می‌بینید.\n\nدرخواستِ پنجشنبه‌شب یا روز تعطیل به روز کاری بعد می‌رسد. تا پیش از ارسال به بانک می‌توانید آن را لغو کنید. اگر بانک آن را برگرداند، همهٔ مبلغ به کیف پول شما بازمی‌گردد.',
    },
  },
  {
    title: { en: 'Buying in instalments', fa: 'خرید قسطی چگونه است؟' },
    body: {
      en: 'We pay for your metal today, and you repay the same sum over 3, 6 or 12 months. There is no interest and no guarantor, only the usual commission on the purchase.\n\nThe metal stays locked until the last instalment, and your debt does not change with the price. Paying early is free. If an instalment stays unpaid past the grace period, we may sell just enough of the locked metal to clear the debt, and any shortfall is still owed.',
      fa: 'ما امروز بهای طلا یا نقرهٔ شما را می‌پردازیم و شما همان مبلغ را در ۳، ۶ یا ۱۲ ماه برمی‌گردانید. نه سودی دارد و نه ضامنی؛ فقط کارمزد معمول خرید.\n\nفلز تا آخرین قسط مسدود می‌ماند و بدهی شما با قیمت تغییر نمی‌کند. تسویهٔ زودتر رایگان است. اگر قسطی پس از مهلت پرداخت نشود، ممکن است فقط به اندازهٔ بدهی از فلز مسدود بفروشیم و کسری احتمالی بر عهدهٔ شما می‌ماند.',
    },
  },
  {
    title: { en: 'Taking delivery', fa: 'تحویل فیزیکی' },
    body: {
      en: "You can have your metal sent to you once you hold the minimum, which the app shows with the fee. Metal travels as standard bars, so whatever does not fit a bar stays in your account.\n\nThe app lists each bar's serial number, and gives you a hand-over code. Tell the courier that code only when the parcel is in your hands.",
      fa: 'با داشتن حداقل موجودی، که همراه هزینهٔ ارسال در برنامه آمده است، می‌توانید دارایی خود را تحویل بگیرید. ارسال به شکل شمش استاندارد است و باقی‌ماندهٔ وزن در حساب شما می‌ماند.\n\nشمارهٔ سریال هر شمش و یک کد تحویل را در برنامه می‌بینید. این کد را فقط پس از دریافت بسته به مأمور ارسال بگویید.',
    },
  },
  {
    title: { en: 'Where your metal is kept', fa: 'طلای من کجا نگهداری می‌شود؟' },
    body: {
      en: 'We sell only metal that is already in the vault, and keep yours with no fee and no time limit.\n\nEach day we publish what we owe and what we hold. Your own phone can check that your balance was counted in that total. That the vault really holds what we state rests on its receipts, which are listed with the statement.',
      fa: 'ما فقط فلزی را می‌فروشیم که در خزانه هست و دارایی شما را بدون هزینه و محدودیت زمانی نگه می‌داریم.\n\nهر روز تعهد و موجودی خود را منتشر می‌کنیم و گوشی شما می‌تواند بررسی کند که موجودی‌تان در آن جمع شمرده شده است. درستیِ موجودی خزانه به رسیدهای آن تکیه دارد که همراه گزارش می‌آید.',
    },
  },
  {
    title: { en: 'How to spot a scam', fa: 'کلاهبرداری را چطور بشناسیم؟' },
    body: {
      en: 'We never ask for your PIN or SMS code, never ask you to pay into a personal card, and never promise a profit. Anyone who does is not us.\n\nType card details only on a bank page whose address ends in shaparak.ir. If you think someone has your phone or PIN, freeze your account from your profile at once.',
      fa: 'ما هرگز رمز یا کد پیامکی شما را نمی‌پرسیم، واریز به کارت شخصی نمی‌خواهیم و سودی وعده نمی‌دهیم. هر که چنین کند از ما نیست.\n\nاطلاعات کارت را فقط در درگاهی وارد کنید که نشانی آن به shaparak.ir ختم می‌شود. اگر گمان می‌کنید گوشی یا رمزتان دست دیگری است، بی‌درنگ حساب را از بخش «حساب و امنیت» مسدود کنید.',
    },
  },
  {
    title: { en: 'Your first gram, step by step', fa: 'نخستین خرید، قدم به قدم' },
    body: {
      en: 'Choose Buy, type an amount, confirm with your PIN, and find your gold in the Portfolio. Recorded in the sandbox, with play money.',
      fa: 'خرید را بزنید، مقدار را وارد کنید، با رمز تأیید کنید و طلای خود را در بخش دارایی ببینید. این ویدیو در نسخهٔ آزمایشی ضبط شده است.',
    },
    video: 'tour.mp4',
  },
];
