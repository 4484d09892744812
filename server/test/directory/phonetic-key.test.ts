import { expect, it } from 'vitest';
import { getPhoneticKey } from '../../src/modules/advocates/phonetic-key.js';
import { splitWords } from '../../src/modules/advocates/words.js';

function listDistinctKeys(names: string): string[] {
  return [...new Set(splitWords(names).map(getPhoneticKey))];
}

it.each([
  'Choudhary Chowdhury Chaudhari Chaudhry Chowdary चौधरी',
  'Laxmi Lakshmi Lakshmy लक्ष्मी',
  'Mohd Md Mohammed Muhammad Mohamad मोहम्मद',
  'Agarwal Agrawal Aggarwal अग्रवाल',
  'Srivastava Shrivastav Shriwastava श्रीवास्तव',
  'Banerjee Banerji Bannerjee',
  'Mukherjee Mookerjee Mukharji',
  'Chakraborty Chakravarty Chakrabarti',
  'Shaikh Sheikh Shaik शेख',
  'Siddiqui Siddiqi Siddique सिद्दीकी',
  'Qureshi Kureshi Quraishi',
  'Hussain Husain Hussein Hossain',
  'Syed Sayyed Saiyed Sayed',
  'Pandey Pande Panday पांडे',
  'Tiwari Tewari Tiwary Tivari तिवारी',
  'Geeta Gita Geetha गीता',
  'Pooja Puja पूजा',
  'Priya Pria प्रिया',
  'Vijay Bijay Bijoy Vijai विजय',
  'Sanjay Sanjai Sanjoy संजय',
  'Gaurav Gourav Gourab',
  'Verma Varma वर्मा',
  'Krishna कृष्ण कृष्णा',
  'Singh सिंह',
  'Sharma शर्मा',
  'Nair Nayar Nayyar',
  'Iyer Aiyar Ayyar अय्यर',
  'Rao Rau राव',
  'Jadhav Jadhao जाधव',
  'Roy Ray रॉय',
  'Goyal Goel गोयल',
  'Gaikwad Gaekwad गायकवाड़',
  'Subramanian Subramaniam Subramanyam',
  'Ibrahim Ebrahim इब्राहिम',
  'Gyaneshwar Dnyaneshwar ज्ञानेश्वर',
  'Aditya Adithya आदित्य',
  'Maurya Mourya मौर्य',
  'Rajendra Rajinder राजेन्द्र',
  'Thomas थॉमस',
  'Arora अरोड़ा',
])('gives one key to %s', (names) => {
  expect(listDistinctKeys(names)).toHaveLength(1);
});

it.each([
  'Sunil Sonali',
  'Karan Kiran',
  'Amit Amita',
  'Shah Saha',
  'Sharma Verma',
  'Das Desai',
  'Roy Rao',
  'Jain John',
])('gives different keys to %s', (names) => {
  expect(listDistinctKeys(names)).toHaveLength(2);
});
