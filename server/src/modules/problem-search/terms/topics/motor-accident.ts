import { DEATH } from '../concepts/actions.js';
import { VEHICLE } from '../concepts/things.js';
import { INJURY } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const MOTOR_ACCIDENT_TERMS: WeightedTerms = {
  decisive: `
    106 bns, 163a, 166 mv, 184 mv, 185 mv, 281 bns, 304a, accident claim, accident compensation,
    bhidant, bike accident, breath analyser, bus accident, car accident, chapet, claims tribunal,
    collision, detailed accident report, drink and drive, drink drive, drunk and drive,
    drunk driving, drunken driving, dui, e challan, exident, form 29, form 30, head on collision,
    hit and run, hit from behind, hsrp, knocked down, kuchal, lok adalat challan, mact,
    motor claim, motor vehicle, mv act, no fault liability, parivahan, ran over, rash driving,
    raund, rear ended, road accident, road rage, run over, sadak durghatna, sadak hadsa,
    signal jump, solatium fund, takkar, third party claim, third party insurance, thokar,
    traffic challan, traffic fine, traffic police, triple riding, truck accident, vahan portal,
    virtual court, without licence, without license, ई चालान, कुचल, गाड़ी जब्त, चपेट, टक्कर,
    ट्रैफिक, ट्रैफिक पुलिस, ठोकर, परिवहन, भिड़ंत, मोटर वाहन, मोटरयान, यातायात, रौंद,
    सड़क दुर्घटना, सड़क हादसा`,
  strong: `
    279, accident, collided, driving licence, driving license, durghatna, overturned, rammed, rto,
    आरटीओ, एक्सिडेंट, एक्सीडेंट, दुर्घटना, हादसा`,
  moderate: `
    auto, bike, biker, blind turn, breathalyser, bumper, bus, cab, car, chalan, challan, crash,
    cyclist, dashcam, divider, dl, drive, driver, driving, drove, drunk driver, dumper, fastag,
    gaddha, gadi, hadsa, helmet, impounded, lorry, manhole, motorcycle, number plate,
    overspeeding, overtaking, passenger, pedestrian, pillion, pothole, puc, rc, rc transfer,
    red light, roadways, school van, scooter, scooty, seat belt, speed breaker, speeding, suv,
    tempo, tinted, toll, towed, towing, tractor, traffic, truck, two wheeler, u turn, vehicle,
    wrong side, zebra crossing, आरसी, ऑटो, कार, गड्ढा, गाड़ी, चालक, चालान, ट्रक, ट्रैक्टर, डंपर,
    ड्राइवर, ड्राइविंग लाइसेंस, बाइक, मोटरसाइकिल, रोडवेज, वाहन, वैन, सवारी, स्कूटी, हेलमेट`,
  weak: `${VEHICLE}, chot, fine, fracture, ghayal, hit, injured, injury, road, घायल, चोट, मुआवजा`,
  situations: [
    [
      `${VEHICLE}, driver, ड्राइवर`,
      `
        ${DEATH}, ${INJURY}, accident, banged, brake, bumped, collided, compensation, crash,
        crushed, dashed, dent, fell, gir, girkar, hit, in front, knocked, kuchal, muavza,
        overturned, palat, rammed, reversed, samne aa, scratched, skid, takkar, thok, touched,
        uda, उड़ा, एक्सीडेंट, कुचल, गिर, गिरकर, टक्कर, ठोक, दुर्घटना, पलट, पलटने, मुआवजा, सामने आ`,
    ],
    [
      VEHICLE,
      `
        chalan, challan, fines, fitness, impounded, licence, license, ownership, permit, rc,
        registration, rto, seized, towed, आरसी, चालान, जब्त, सीज`,
    ],
    [VEHICLE, `bech, sell, बेच`, `naam, name, transfer, ट्रांसफर, नाम`],
    [
      `chalane, chalate, drive, driving, drove, riding, चलाते, चलाने`,
      `alcohol, daru, drink, drunk, licence, license, minor, phone, sharab, दारू, लाइसेंस, शराब`,
    ],
    [
      `accident, durghatna, hadsa, एक्सीडेंट, दुर्घटना, हादसा`,
      `${INJURY}, claim, compensation, muavza, road, क्लेम, मुआवजा`,
    ],
  ],
};
