import { portrait } from '../pictures/index.js';
import { DAY, figure, like } from './parts.js';

export const daftar = (link) => ({
  name: 'daftar',
  title: 'دفتر کوهستان',
  description: 'یادداشت‌هایی دربارهٔ کوه، نان و کتاب.',
  author: 'شیرین کاویانی',
  email: 'shirin@daftar.example',
  language: 'fa',
  format: 'atom',
  avatar: portrait({ ground: '#a9cbb7', skin: '#e0b08a', hair: '#33231d', shirt: '#7a3550', hairLength: 48 }),
  posts: [
    {
      slug: 'damavand',
      title: 'صبحی در دامنهٔ دماوند',
      hoursAgo: 11,
      image: '/pictures/mountain.png',
      html: `<p>پیش از طلوع راه افتادیم. هوا آن‌قدر سرد بود که کسی حرف نمی‌زد و فقط صدای سنگ‌ریزه‌ها زیر پا می‌آمد.</p>
${figure('mountain', 'قله‌ای برفی پشت دشت شقایق', 'دشت شقایق، کمی بعد از ساعت هفت.')}
<p>دستگاه GPS می‌گفت دو ساعت مانده است. چوپانی که از کنارمان گذشت نگاهی به کفش‌هایمان انداخت و گفت: «سه ساعت.» حق با او بود.</p>
<h2>آهسته رفتن</h2>
<p>کوه به آدم یاد می‌دهد که آهسته رفتن با دیر رسیدن فرق دارد. هر بار که ایستادیم چیزی دیدیم که در حرکت پیدا نبود: ردّ پای روباه، چشمه‌ای کوچک، و سایهٔ ابری که از دشت می‌گذشت.</p>`,
    },
    {
      slug: 'sangak',
      hoursAgo: 13,
      html: `<p><a href="${link('crumb', 'baking-by-the-tide')}">نوشتهٔ اینس دربارهٔ نان</a> مرا یاد مادربزرگم انداخت. هیچ‌وقت به ساعت نگاه نمی‌کرد؛ می‌گفت خمیر خودش خبر می‌دهد.</p>`,
    },
  ],
});

export const sanpo = (link) => ({
  name: 'sanpo',
  title: '散歩の記録',
  description: '歩いて見つけた小さなこと。',
  author: '森 はるか',
  language: 'ja',
  format: 'rss',
  avatar: portrait({
    ground: '#f2cfd0',
    skin: '#f3d2b3',
    hair: '#221d24',
    shirt: '#39406e',
    hairLength: 26,
    glasses: true,
  }),
  posts: [
    {
      slug: 'yugata',
      title: '夕方、窓に灯りがつくころ',
      hoursAgo: 19,
      image: '/pictures/town.png',
      html: `<p>駅からの帰り道、いつもより一本手前の角を曲がってみた。十年住んでいる町なのに、知らない坂があった。</p>
${figure('town', '夕暮れの屋根と、灯りのついた窓', '坂の上から。午後五時すぎ。')}
<p>上りきって振り返ると、ちょうど窓に灯りがつきはじめるところだった。ひとつ、またひとつ。どこかの台所から、だしの匂いがする。</p>
<h2>遠回りのすすめ</h2>
<p>地図は一番早い道を教えてくれるが、一番よい道は教えてくれない。イギリスの<a href="${link('footpaths')}">古い小道を歩く人のブログ</a>にも、同じことが書いてあった。明日は二本手前で曲がってみようと思う。</p>`,
    },
    {
      slug: 'liked-tide-tables',
      hoursAgo: DAY + 20,
      html: like(link('marsh', 'tide-tables'), 'What the tide tables leave out'),
    },
    {
      slug: 'neko',
      hoursAgo: 6 * DAY,
      html: '<p>パン屋の前の猫に、今日はじめて挨拶を返された。三年かかった。</p>',
    },
  ],
});
