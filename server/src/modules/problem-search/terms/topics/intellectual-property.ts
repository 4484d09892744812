import { CREATIVE_WORK } from '../concepts/things.js';
import type { WeightedTerms } from '../types.js';

export const INTELLECTUAL_PROPERTY_TERMS: WeightedTerms = {
  decisive: `
    brand name, brand registration, cease and desist, content id, copy right, copyright,
    copyright strike, cracked software, creative commons, cybersquatting, deceptively similar,
    derivative work, design registration, device mark, dmca, fair use, fan art, fan fiction,
    first copy, geographical indication, gi tag, gpl, infringe, infringement,
    intellectual property, ipr, knockoff, moral rights, music licence, passing off, patent, pct,
    piracy, pirated, plagiarised, plagiarism, plant variety, ppl licence, prior art, prior user,
    provisional specification, replica, reupload, reuploaded, sync licence, tm application,
    tm objection, trade dress, trade mark, trade name, trade secret, trademark, udrp,
    unlicensed software, well known mark, word mark, wordmark, कॉपी राइट, कॉपीराइट, ट्रेड मार्क,
    ट्रेडमार्क, पायरेसी, पेटेंट, बौद्धिक संपदा, ब्रांड नाम`,
  strong: `
    artwork, counterfeit, domain name, getty, invented, invention, logo, royalty, shutterstock,
    source code, आविष्कार, रॉयल्टी`,
  moderate: `
    adaptation, attribution, background music, bollywood, brand, celebrity, composer, copycat,
    cover song, creator, dubbing, ebook, fictional, illustrator, innovation, inventor, ip,
    ip rights, iprs, jingle, label, lyricist, lyrics, manuscript, merchandise, nakal, novel,
    open source, parody, personality rights, product photos, prototype, publisher, remake, remix,
    same name, screenplay, similar name, singer, slogan, stock photo, tagline, torrent, watermark,
    गायक, प्रकाशक, ब्रांड, रचना, लेखक`,
  weak: `
    author, book, content, copy, design, film, idea, movie, music, recipe, script, software, song,
    नकल`,
  situations: [
    [
      CREATIVE_WORK,
      `
        bina puche, chura, copied, licence, license, naam se, nakal, protect, register, remix,
        reupload, rights, same name, similar, steal, without asking, without credit,
        without permission, कॉपी, चुरा, छाप, नकल, नाम से, बिना अनुमति, बिना पूछे`,
    ],
    [
      `milta julta, name as, same name, similar name, मिलता जुलता`,
      `app, business, company, competitor, dukan, product, restaurant, shop, दुकान`,
    ],
    [
      `${CREATIVE_WORK}, clip, photo, video`,
      `play, print, sell, use, using`,
      `
        another, can i, competitor, legal, licence, license, monetise, monetize, notice, others,
        permission, seller, someone`,
    ],
    [
      `copy, duplicate, fake, nakli, नकली`,
      `brand, label, naam se, packaging, packing, नाम से, ब्रांड`,
    ],
    [
      `copy, imitate, nakal, कॉपी, नकल`,
      `competitor, koi, others, prevent, protect, register, stop, कोई, रजिस्टर`,
    ],
    [
      `naam, name, नाम`,
      `app, business, dukan, firm, product, restaurant, shop, दुकान`,
      `istemal, misusing, protect, reserve, using, इस्तेमाल`,
    ],
    [
      `another, competitor, rival, someone`,
      `copied, copying, exactly like, identical, imitating, lookalike, looks like`,
    ],
    [
      `${CREATIVE_WORK}, course, notes, नोट्स`,
      `kisi aur, koi aur, someone, telegram, किसी और, कोई और`,
      `bech, sell, बेच`,
    ],
  ],
};
