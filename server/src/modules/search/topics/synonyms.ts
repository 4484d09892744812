const PEOPLE = `
  people guy > person; lawyer attorney counsel vakil > advocate pleader;
  cop policeman constable inspector > police; judge > magistrate; official > officer servant;
  criminal culprit > offender; suspect > accused; inmate > prisoner; lady girl > woman female;
  women > woman; woman > women female; wife > wives spouse; husband > spouse; spouse > husband wife;
  kid baby newborn infant boy girl children minor underage juvenile > child minor; child > children minor;
  dad > father; mom mum > mother; employee worker staff > servant clerk; boss > employer master;
  owner > landlord; renter > tenant; customer buyer > consumer purchaser; shopkeeper vendor > seller trader;
  guarantor > surety; lender > creditor; borrower > debtor; heir > representative; doctor > medical practitioner;
  broker > middleman agent; firm business > company trade; crowd mob gathering protest > assembly;
  army military > soldier armed; voter voting poll > election electoral; politician > candidate member;
  govt > government; mp > parliament; mla > legislature assembly; foreigner > alien foreign;
  mad insane crazy lunatic mentally > unsound; drunk drunken alcohol > intoxication liquor;
  mute deaf dumb > dumb speak; poor > indigent; handicapped disabled > disability`;

const THINGS = `
  jail prison lockup > imprisonment prison jail custody; fine > penalty; penalty > fine punishment;
  sentence > punishment; crime > offence; case lawsuit > suit proceeding; sue suing > suit;
  house home flat apartment shop > premises dwelling building household; plot > land;
  asset belongings goods stuff > property; cash > money; dues loan > debt borrow; salary > wages remuneration;
  car bike scooter truck lorry > vehicle; boat ship > vessel; plane > aircraft; road street path > way;
  gun knife pistol > weapon firearm; bomb firecracker > explosive; medicine > drug; drugging > poison stupefying;
  dog cat cow pet cattle > animal; paper paperwork > document; photocopy xerox > copy secondary; check > cheque; contract > agreement;
  email online digital internet whatsapp sms computer > electronic; video photo filming > image photograph;
  magazine > book newspaper; porn vulgar dirty > obscene; sex > sexual intercourse; wedding > marriage;
  marry married > marriage; abortion > miscarriage; virus covid epidemic illness sick > disease infection;
  proof > evidence prove; prove > proof; testimony > evidence; testify > witness evidence;
  verdict ruling decision > judgment order decree; deadline > time period limitation; hearing > trial inquiry;
  permission approval > consent sanction leave; reason > ground; payout damages > compensation;
  uniform costume > garb; ad advert > advertisement; job > employment; corpse > body; tank well > reservoir;
  petition > application; application > petition request; eligibility eligible > qualification qualified;
  role job > function duty; responsibility responsible > liability liable duty; meaning > definition defined;
  injury wound > hurt; bribe > gratification bribery; lie lying untrue > false; ownership > owner title`;

const ACTIONS = `
  kill killing > murder death; die died dies dead dying > death; hit beat attack slap > hurt assault;
  steal stole stolen > theft stolen; rob robbed > robbery; cheat trick scam > cheating deceive fraud;
  fraud > fraudulently; forge > forgery; threaten threat scare > threat threaten intimidation;
  abuse abused torture > violence cruelty aggrieved; force > compel compulsory; harass > cruelty;
  hide hid hidden > conceal harbour secret; shelter > harbour; flee run ran > abscond escape;
  help assist encourage provoke > aid abet instigate; try > attempt; plan > design preparation conspiracy;
  block stop > obstruct restraint prevent; ban > prohibit forfeit; break broke violate > breach contravention;
  ignore > disobey disobedience omit; disobey > disobedience; fail skip > omit omission default failure;
  delete erase > destroy destruction; destroy > destruction; damage > mischief; tamper change modify edit > alter amend;
  correct fix > amend; pollute contaminate > foul noxious; pretend impersonate pose > personate;
  sell sold > sale sell; buy bought > purchase buy; pay paid unpaid > payment pay paid; repay > refund;
  recover collect > recovery levy realise; keep kept own > possession; give gave > deliver; return > restore refund;
  seize confiscate freeze > seizure attachment forfeiture; catch caught > arrest apprehend; detain > detention custody;
  release free > discharge release; move shift > transfer; file lodge submit > present institute;
  complain > complaint; challenge > appeal revision; apply > application; ask > question request require;
  tell told notify > inform notice; say said > state; show > produce notify; bring > produce attendance;
  cancel quash > revoke aside cancellation; withdraw drop > withdrawal; reject deny > refuse dismiss;
  refuse > refusal; settle compromise > settlement compound; postpone > adjourn; extend > extension enlarge;
  reduce lower > reduction commute remit; increase hike raise > enhance revision; end > terminate cease;
  start begin > commence; sack fire > remove dismiss; hire > appoint; choose > elect; decide > determine decision;
  admit confess > admission confession plead; guilt > guilty; appear attend > appearance attendance;
  absent missing > absence; exempt exemption excuse > dispense; question interrogate > examine;
  identify recognise > identification identity; sign > signature; assume > presume; presume > presumption;
  allow > permit; evict vacate > eviction possession; live stay > reside; enter > entry trespass;
  elope lure > entice; treat > treatment; work > labour; convict > conviction; acquit > acquittal;
  enforce > execution; forgive > pardon; bury > disposal; tear > destroy; renovate > repair; humiliate > insult dishonour;
  spy peep > watch voyeurism`;

const QUALITIES = `
  fake bogus spurious > false forged counterfeit; wrong > incorrect wrongful false; illegal > unlawful;
  legal valid > lawful; invalid > void; careless carelessly reckless > negligent rash; purposely deliberately > intentionally voluntarily;
  small minor > petty trivial; serious severe > grievous; repeat repeated > habitual previous; earlier prior > previous;
  extra high > excess; late > delay; temporary > interim; quick fast > summary; compulsory mandatory > bound;
  secret confidential > disclosure privileged; abroad overseas > outside foreign; twice > again once; unfair > undue;
  dangerous > endanger; faulty > defect; biased > impartiality`;

/** Pairs that the stemmer leaves apart. */
const DERIVED_FORMS = `
  forfeiture > forfeit; forfeit > forfeiture; seizure > seize; disclose > disclosure; disclosure > disclose;
  thief > theft; robber > robbery; dacoit > dacoity; forgery > forged; bribery > bribe; cruel > cruelty;
  tenancy > tenant; tenant > tenancy; payment > pay paid; sale > sell sold; detention > detain; death > dead dies;
  suspend > suspension; suspension > suspend; revoke > revocation; revocation > revoke; omit > omission;
  produce > production; disqualify > disqualification; qualify > qualification; maintain > maintenance;
  restrain > restraint; serve > service; guardian > guardianship; citizen > citizenship; acquittal > acquitted;
  dissolve > dissolution; succeed > succession; defend > defence; signature > signed; trial > tried triable;
  dishonest > dishonestly; corrupt > corruptly; endorse > indorse; indorse > endorse`;

/** Entries end with a semicolon. Each has everyday words, ">", and the words that statutes use. */
export const SYNONYMS = [PEOPLE, THINGS, ACTIONS, QUALITIES, DERIVED_FORMS].join(';');
