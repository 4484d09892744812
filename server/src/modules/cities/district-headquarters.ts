import type { StateId } from '../reference-data/states.js';

/** The district headquarters that `CITY_NAMES_BY_STATE` lacks, comma-separated, in its format. */
export const DISTRICT_HEADQUARTERS_BY_STATE: Partial<Record<StateId, string>> = {
  'andaman-nicobar': `
    Car Nicobar|कार निकोबार, Mayabunder|मायाबंदर`,
  'andhra-pradesh': `
    Amalapuram|अमलापुरम, Anakapalli|अनकापल्ली|Anakapalle, Bapatla|बापटला, Bhimavaram|भीमावरम,
    Madanapalle|मदनपल्ले, Markapuram|मार्कापुरम|Markapur, Nandyal|नंद्याल, Narasaraopet|नरसरावपेट,
    Paderu|पाडेरू, Parvathipuram|पार्वतीपुरम, Puttaparthi|पुट्टपर्थी, Rampachodavaram|रंपचोडवरम,
    Rayachoti|रायचोटी`,
  'arunachal-pradesh': `
    Aalo|आलो, Anini|अनिनी, Basar|बसर, Boleng|बोलेंग, Bomdila|बोमडिला, Changlang|चांगलांग,
    Daporijo|दापोरिजो, Hawai|हवाई, Khonsa|खोंसा, Koloriang|कोलोरियांग, Lemmi|लेम्मी,
    Likabali|लिकाबाली, Longding|लोंगडिंग, Namsai|नामसाई, Napangphung|नापांगफुंग, Palin|पालिन,
    Pasighat|पासीघाट, Raga|रागा, Roing|रोइंग, Seppa|सेप्पा, Tato|तातो, Tawang|तवांग, Tezu|तेज़ू,
    Yachuli|याचुली, Yingkiong|यिंगकियोंग, Yupia|युपिया, Ziro|ज़ीरो`,
  assam: `
    Amingaon|अमीनगांव, Barpeta|बरपेटा, Biswanath Chariali|बिश्वनाथ चारिआली, Bongaigaon|बोंगाईगांव,
    Dhemaji|धेमाजी, Dhubri|धुबरी, Diphu|दीफू, Garamur|गड़मूर|Majuli, Goalpara|ग्वालपाड़ा,
    Golaghat|गोलाघाट, Haflong|हाफलोंग, Hailakandi|हैलाकांडी, Hamren|हामरेन,
    Hatsingimari|हाटसिंगीमारी, Hojai|होजाई, Kajalgaon|काजलगांव, Kokrajhar|कोकराझार,
    Mangaldoi|मंगलदोई|Mangaldai, Morigaon|मोरीगांव|Marigaon, Mushalpur|मुशलपुर, Nalbari|नलबाड़ी,
    North Lakhimpur|उत्तर लखीमपुर, Sonari|सोनारी, Sribhumi|श्रीभूमि|Karimganj|करीमगंज,
    Tamulpur|तामुलपुर, Tinsukia|तिनसुकिया, Udalguri|उदालगुड़ी`,
  bihar: `
    Araria|अररिया, Arwal|अरवल, Banka|बांका, Bettiah|बेतिया, Bhabua|भभुआ|Kaimur|कैमूर, Buxar|बक्सर,
    Gopalganj|गोपालगंज, Jamui|जमुई, Jehanabad|जहानाबाद, Khagaria|खगड़िया, Kishanganj|किशनगंज,
    Lakhisarai|लखीसराय, Madhepura|मधेपुरा, Madhubani|मधुबनी, Nawada|नवादा, Saharsa|सहरसा,
    Samastipur|समस्तीपुर, Sheikhpura|शेखपुरा, Sheohar|शिवहर, Sitamarhi|सीतामढ़ी, Supaul|सुपौल`,
  chhattisgarh: `
    Baikunthpur|बैकुंठपुर, Balod|बालोद, Baloda Bazar|बलौदा बाज़ार, Balrampur|बलरामपुर,
    Bemetara|बेमेतरा, Bijapur|बीजापुर, Dantewada|दंतेवाड़ा, Dhamtari|धमतरी, Gariaband|गरियाबंद,
    Gaurela|गौरेला, Janjgir|जांजगीर, Jashpur|जशपुर, Kanker|कांकेर, Kawardha|कवर्धा|Kabirdham,
    Khairagarh|खैरागढ़, Kondagaon|कोंडागांव, Mahasamund|महासमुंद, Manendragarh|मनेंद्रगढ़,
    Mohla|मोहला, Mungeli|मुंगेली, Narayanpur|नारायणपुर, Raigarh|रायगढ़, Rajnandgaon|राजनांदगांव,
    Sakti|सक्ती, Sarangarh|सारंगढ़, Sukma|सुकमा, Surajpur|सूरजपुर`,
  'dadra-nagar-haveli-daman-diu': `
    Diu|दीव`,
  gujarat: `
    Ahwa|आहवा, Amreli|अमरेली, Botad|बोटाद, Chhota Udaipur|छोटा उदयपुर|Chhota Udepur, Dahod|दाहोद,
    Godhra|गोधरा, Himmatnagar|हिम्मतनगर|Himatnagar, Khambhalia|खंभालिया, Lunawada|लूनावाड़ा,
    Modasa|मोडासा, Morbi|मोरबी|Morvi, Palanpur|पालनपुर, Patan|पाटन, Porbandar|पोरबंदर,
    Rajpipla|राजपीपला, Surendranagar|सुरेंद्रनगर, Tharad|थराद, Veraval|वेरावल, Vyara|व्यारा`,
  haryana: `
    Charkhi Dadri|चरखी दादरी, Fatehabad|फ़तेहाबाद, Hansi|हांसी, Jhajjar|झज्जर, Jind|जींद,
    Kaithal|कैथल, Narnaul|नारनौल, Palwal|पलवल`,
  'himachal-pradesh': `
    Bilaspur|बिलासपुर, Chamba|चंबा, Hamirpur|हमीरपुर, Keylong|केलांग, Nahan|नाहन,
    Reckong Peo|रिकांग पिओ, Una|ऊना`,
  'jammu-kashmir': `
    Bandipora|बांदीपोरा, Budgam|बडगाम, Doda|डोडा, Ganderbal|गांदरबल, Kathua|कठुआ,
    Kishtwar|किश्तवाड़, Kulgam|कुलगाम, Kupwara|कुपवाड़ा, Poonch|पुंछ, Pulwama|पुलवामा,
    Rajouri|राजौरी, Ramban|रामबन, Reasi|रियासी, Samba|सांबा, Shopian|शोपियां, Udhampur|उधमपुर`,
  jharkhand: `
    Chaibasa|चाईबासा, Chatra|चतरा, Dumka|दुमका, Garhwa|गढ़वा, Giridih|गिरिडीह, Godda|गोड्डा,
    Gumla|गुमला, Jamtara|जामताड़ा, Khunti|खूंटी, Koderma|कोडरमा, Latehar|लातेहार,
    Lohardaga|लोहरदगा, Pakur|पाकुड़, Ramgarh|रामगढ़, Sahibganj|साहिबगंज, Seraikela|सरायकेला,
    Simdega|सिमडेगा`,
  karnataka: `
    Bagalkote|बागलकोट|Bagalkot, Chamarajanagar|चामराजनगर, Chikkaballapur|चिक्कबल्लापुर, Gadag|गदग,
    Haveri|हावेरी, Karwar|कारवार, Kolar|कोलार, Koppal|कोप्पल, Mandya|मंड्या, Ramanagara|रामनगर,
    Yadgir|यादगीर`,
  kerala: `
    Kalpetta|कलपेट्टा|Wayanad|वायनाड, Kasaragod|कासरगोड, Painavu|पैनावु|Idukki|इडुक्की,
    Pathanamthitta|पत्तनमतिट्टा`,
  'madhya-pradesh': `
    Agar Malwa|आगर मालवा, Alirajpur|अलीराजपुर, Anuppur|अनूपपुर, Ashoknagar|अशोकनगर,
    Balaghat|बालाघाट, Barwani|बड़वानी, Betul|बैतूल, Bhind|भिंड, Burhanpur|बुरहानपुर,
    Chhatarpur|छतरपुर, Damoh|दमोह, Datia|दतिया, Dhar|धार, Dindori|डिंडोरी, Guna|गुना, Harda|हरदा,
    Jhabua|झाबुआ, Khandwa|खंडवा, Khargone|खरगोन, Maihar|मैहर, Mandla|मंडला, Mandsaur|मंदसौर,
    Mauganj|मऊगंज, Morena|मुरैना, Narsinghpur|नरसिंहपुर, Neemuch|नीमच, Niwari|निवाड़ी,
    Pandhurna|पांढुर्णा, Panna|पन्ना, Raisen|रायसेन, Rajgarh|राजगढ़, Sehore|सीहोर, Seoni|सिवनी,
    Shahdol|शहडोल, Shajapur|शाजापुर, Sheopur|श्योपुर, Shivpuri|शिवपुरी, Sidhi|सीधी,
    Singrauli|सिंगरौली|Waidhan, Tikamgarh|टीकमगढ़, Umaria|उमरिया, Vidisha|विदिशा`,
  maharashtra: `
    Alibag|अलीबाग|Alibaug|Raigad, Beed|बीड, Bhandara|भंडारा, Buldhana|बुलढाणा,
    Gadchiroli|गढ़चिरौली, Gondia|गोंदिया, Hingoli|हिंगोली, Jalna|जालना, Nandurbar|नंदुरबार,
    Oros|ओरोस|Sindhudurg|सिंधुदुर्ग, Palghar|पालघर, Parbhani|परभणी, Wardha|वर्धा, Washim|वाशिम,
    Yavatmal|यवतमाल`,
  manipur: `
    Bishnupur|बिष्णुपुर, Chandel|चंदेल, Churachandpur|चुराचांदपुर, Jiribam|जिरीबाम,
    Kakching|काकचिंग, Kamjong|कामजोंग, Kangpokpi|कांगपोकपी, Noney|नोनी, Pherzawl|फेरज़ावल,
    Porompat|पोरोमपाट, Senapati|सेनापति, Tamenglong|तामेंगलोंग, Tengnoupal|तेंगनौपाल, Thoubal|थौबल,
    Ukhrul|उखरुल`,
  meghalaya: `
    Ampati|अंपाती, Baghmara|बाघमारा, Jowai|जोवाई, Khliehriat|खलीहरियात, Mairang|मैरांग,
    Mawkyrwat|मावकिरवात, Nongpoh|नोंगपोह, Nongstoin|नोंगस्टोइन, Resubelpara|रेसुबेलपाड़ा,
    Williamnagar|विलियमनगर`,
  mizoram: `
    Champhai|चम्फाई, Hnahthial|हनाहथियाल, Khawzawl|ख्वाज़ोल, Kolasib|कोलासिब, Lawngtlai|लॉन्गतलाई,
    Lunglei|लुंगलेई, Mamit|मामित, Saitual|सैतुअल, Serchhip|सेरछिप, Siaha|सियाहा|Saiha`,
  nagaland: `
    Chumoukedima|चुमौकेदिमा, Kiphire|किफिरे, Longleng|लोंगलेंग, Meluri|मेलुरी,
    Mokokchung|मोकोकचुंग, Mon|मोन, Niuland|निउलैंड, Noklak|नोकलाक, Peren|पेरेन, Phek|फेक,
    Shamator|शामाटोर, Tseminyu|त्सेमिन्यु, Tuensang|तुएनसांग, Wokha|वोखा, Zunheboto|ज़ुन्हेबोटो`,
  odisha: `
    Angul|अनुगुल|Anugul, Balangir|बलांगीर|Bolangir, Bargarh|बरगढ़, Baripada|बारीपदा|Mayurbhanj,
    Bhadrak|भद्रक, Bhawanipatna|भवानीपटना|Kalahandi, Boudh|बौध,
    Chhatrapur|छत्रपुर|Chatrapur|Ganjam, Debagarh|देवगढ़|Deogarh, Dhenkanal|ढेंकानाल,
    Jagatsinghpur|जगतसिंहपुर, Jajpur|जाजपुर, Jharsuguda|झारसुगुड़ा, Kendrapara|केंद्रपाड़ा,
    Kendujhar|केंदुझर|Keonjhar, Khordha|खोरधा|Khurda, Koraput|कोरापुट, Malkangiri|मलकानगिरी,
    Nabarangpur|नबरंगपुर, Nayagarh|नयागढ़, Nuapada|नुआपाड़ा, Paralakhemundi|पारलाखेमुंडी,
    Phulbani|फूलबाणी|Kandhamal, Rayagada|रायगड़ा, Subarnapur|सुबर्णपुर|Sonepur,
    Sundargarh|सुंदरगढ़`,
  puducherry: `
    Mahe|माहे, Yanam|यानम`,
  punjab: `
    Barnala|बरनाला, Faridkot|फ़रीदकोट, Fatehgarh Sahib|फ़तेहगढ़ साहिब, Fazilka|फ़ाज़िल्का,
    Gurdaspur|गुरदासपुर, Kapurthala|कपूरथला, Malerkotla|मलेरकोटला, Mansa|मानसा, Moga|मोगा,
    Nawanshahr|नवांशहर|SBS Nagar, Sangrur|संगरूर,
    Sri Muktsar Sahib|श्री मुक्तसर साहिब|Muktsar|मुक्तसर, Tarn Taran|तरनतारन`,
  rajasthan: `
    Balotra|बालोतरा, Banswara|बांसवाड़ा, Baran|बारां, Barmer|बाड़मेर, Beawar|ब्यावर, Bundi|बूंदी,
    Chittorgarh|चित्तौड़गढ़, Churu|चूरू, Dausa|दौसा, Deeg|डीग, Dholpur|धौलपुर, Didwana|डीडवाना,
    Dungarpur|डूंगरपुर, Hanumangarh|हनुमानगढ़, Jaisalmer|जैसलमेर, Jalore|जालौर|Jalor,
    Jhalawar|झालावाड़, Jhunjhunu|झुंझुनूं, Karauli|करौली, Khairthal|खैरथल, Kotputli|कोटपूतली,
    Nagaur|नागौर, Phalodi|फलोदी, Pratapgarh|प्रतापगढ़, Rajsamand|राजसमंद, Salumbar|सलूंबर,
    Sawai Madhopur|सवाई माधोपुर, Sirohi|सिरोही, Tonk|टोंक`,
  sikkim: `
    Gyalshing|ग्यालशिंग|Geyzing, Mangan|मंगन, Namchi|नामची, Pakyong|पाक्योंग, Soreng|सोरेंग`,
  'tamil-nadu': `
    Ariyalur|अरियालुर, Chengalpattu|चेंगलपट्टू, Dharmapuri|धर्मपुरी, Kallakurichi|कल्लाकुरिची,
    Karur|करूर, Krishnagiri|कृष्णगिरि, Mayiladuthurai|मयिलादुथुरै, Nagapattinam|नागपट्टिनम,
    Namakkal|नामक्कल, Perambalur|पेरंबलूर, Pudukkottai|पुदुक्कोट्टई,
    Ramanathapuram|रामनाथपुरम|Ramnad, Ranipet|रानीपेट, Sivaganga|शिवगंगा|Sivagangai,
    Tenkasi|तेनकासी, Theni|थेनी, Tirupathur|तिरुपत्तूर|Tirupattur,
    Tiruvallur|तिरुवल्लूर|Thiruvallur, Tiruvannamalai|तिरुवन्नामलाई,
    Tiruvarur|तिरुवारूर|Thiruvarur, Viluppuram|विलुप्पुरम|Villupuram, Virudhunagar|विरुधुनगर`,
  telangana: `
    Adilabad|आदिलाबाद, Asifabad|आसिफ़ाबाद, Bhupalpally|भूपालपल्ली, Bhuvanagiri|भुवनगिरि|Bhongir,
    Gadwal|गदवाल, Hanumakonda|हनुमकोंडा|Hanamkonda, Jagtial|जगतियाल, Jangaon|जनगांव,
    Kamareddy|कामारेड्डी, Kothagudem|कोठागुडेम, Mahabubabad|महबूबाबाद, Mancherial|मंचेरियल,
    Medak|मेदक, Medchal|मेडचल, Mulugu|मुलुगु, Nagarkurnool|नागरकुरनूल, Narayanpet|नारायणपेट,
    Nirmal|निर्मल, Peddapalli|पेद्दापल्ली, Sangareddy|संगारेड्डी, Shamirpet|शामीरपेट,
    Shamshabad|शमशाबाद, Siddipet|सिद्दीपेट, Sircilla|सिरसिल्ला, Suryapet|सूर्यापेट,
    Vikarabad|विकाराबाद, Wanaparthy|वनपर्ती`,
  tripura: `
    Ambassa|अंबासा, Belonia|बेलोनिया, Bishramganj|बिश्रामगंज, Dharmanagar|धर्मनगर,
    Kailashahar|कैलाशहर, Khowai|खोवाई, Udaipur|उदयपुर`,
  'uttar-pradesh': `
    Akbarpur|अकबरपुर|Ambedkar Nagar|अंबेडकर नगर, Amroha|अमरोहा, Auraiya|औरैया, Baghpat|बागपत,
    Bahraich|बहराइच, Balrampur|बलरामपुर, Banda|बांदा, Barabanki|बाराबंकी, Basti|बस्ती,
    Bhadohi|भदोही, Bhinga|भिनगा|Shravasti|श्रावस्ती, Bijnor|बिजनौर, Budaun|बदायूं|Badaun,
    Chandauli|चंदौली, Chitrakoot|चित्रकूट|Karwi, Deoria|देवरिया, Etah|एटा,
    Farrukhabad|फ़र्रुख़ाबाद|Fatehgarh|फ़तेहगढ़, Fatehpur|फ़तेहपुर, Gauriganj|गौरीगंज|Amethi|अमेठी,
    Ghazipur|ग़ाज़ीपुर, Gonda|गोंडा, Gyanpur|ज्ञानपुर, Hamirpur|हमीरपुर, Hapur|हापुड़,
    Hardoi|हरदोई, Hathras|हाथरस, Kannauj|कन्नौज, Kanpur Dehat|कानपुर देहात, Kasganj|कासगंज,
    Khalilabad|ख़लीलाबाद|Sant Kabir Nagar, Lakhimpur|लखीमपुर|Lakhimpur Kheri|लखीमपुर खीरी,
    Lalitpur|ललितपुर, Maharajganj|महराजगंज, Mahoba|महोबा, Mainpuri|मैनपुरी,
    Manjhanpur|मंझनपुर|Kaushambi|कौशांबी, Mau|मऊ, Orai|उरई|Jalaun|जालौन,
    Padrauna|पडरौना|Kushinagar|कुशीनगर, Pilibhit|पीलीभीत, Pratapgarh|प्रतापगढ़,
    Robertsganj|रॉबर्ट्सगंज|Sonbhadra|सोनभद्र, Sambhal|संभल, Shamli|शामली,
    Siddharthnagar|सिद्धार्थनगर|Naugarh, Unnao|उन्नाव`,
  uttarakhand: `
    Almora|अल्मोड़ा, Bageshwar|बागेश्वर, Champawat|चंपावत, Gopeshwar|गोपेश्वर|Chamoli|चमोली,
    New Tehri|नई टिहरी|Tehri|टिहरी, Pauri|पौड़ी, Pithoragarh|पिथौरागढ़, Rudraprayag|रुद्रप्रयाग,
    Uttarkashi|उत्तरकाशी`,
  'west-bengal': `
    Alipore|अलीपुर, Alipurduar|अलीपुरद्वार, Balurghat|बालुरघाट, Bankura|बांकुड़ा,
    Chinsurah|चुंचुड़ा|Chuchura|Hooghly|हुगली, Cooch Behar|कूचबिहार|Koch Bihar, Jhargram|झाड़ग्राम,
    Kalimpong|कलिम्पोंग, Krishnanagar|कृष्णनगर, Purulia|पुरुलिया, Raiganj|रायगंज,
    Suri|सिउड़ी|Siuri|Birbhum, Tamluk|तमलुक`,
};
