/** What happened, and the things it happened with. */
export const EVENTS = {
  FELL: `넘어지다, 자빠지다, 엎어지다, 미끄러지다, 구르다, 굴러 떨어지다, 낙상, 추락, 엉덩방아, 나자빠지다
    고꾸라지다, 침대/소파/쇼파/계단/사다리/의자/데/곳/지붕/나무/식탁/유모차/자전거/그네/미끄럼틀 떨어지다
    fall, fell, fallen, slip, tripped, trip over/on, tumble, wipe out
    came/thrown/knocked off/from bike/skateboard/horse/scooter/ladder/motorbike, went flying, took spill, faceplant
    lost footing`,
  STRUCK: `부딪히다, 부딪치다, 부딪, 부딛, 부디치다, 박다, 찧다, 맞았, 맞아서, 맞고, 맞은, 얻어맞다, 차이다, 채였
    치였, 충격, 쿵, 꽝, 타박, 강타, 들이받다
    hit, bang, bumped, knock, smack, struck, whack, bash, punch, kicked, elbowed, blow to, slam, landed, smash, bonk
    collide, ball/elbow/knee/kick to, whip, clobber, headbutt, clip by, thwack, clonk`,
  INJURED: "다치다, 부상, 외상, injure, injury, trauma",
  TWISTED: `삐었, 삐어, 삐엇, 삔, 삠, 삐끗, 접질리다, 접지르다, 겹질리다, 겹지르다, 꺾이다, 염좌, 인대, 헛디디다
    sprain, twist, rolled, strain, pulled, tweak, wrench, ligament, went over on`,
  BROKEN: `부러지다, 뿌러지다, 분지르다, 깨지다, 금 가다, 조각, 부서지다, 으스러지다, 뿌라지다, 부라지다, 뽀사지다
    break, broke, broken, crack, snap, chip, shatter`,
  CUT: `베었, 베어, 베임, 벴다, 벤, 찢어졌, 찢어져, 찢어진, 찢어짐, 찢기다, 째지다, 열상, 자상, 썰리다, 베였, 베인
    베여, 베이고
    cut, slice, gash, laceration, nick, slash, split`,
  BLADE: `칼, 식칼, 과도, 커터, 가위, 유리, 면도, 채칼, 캔, 톱
    knife, glass, blade, scissors, razor, mandoline, with saw, chainsaw, axe, cleaver, box cutter, grater
    knife slip`,
  PIERCED: `찔리다, 찔렀, 박히다, 찍히다, 밟다
    prick, poke, jab, puncture, pierce, stabbed, step/stood/trod on, impale`,
  SPIKE: `가시, 못 에/을/이, 녹슨, 압정, 바늘, 주삿바늘, 송곳, 낚싯바늘, 낚시바늘, 철사, 이쑤시개, 샤프심, 나뭇조각
    nail, needle, thorn, tack, hook, fishhook, rusty, staple, screw, wood`,
  CRUSHED: `끼이다, 끼었, 끼어, 낀, 낑기다, 찡기다, 찧다, 깔리다, 눌리다, 으깨지다, 뭉개지다, 잘리다, 절단, 망치
    문틈
    crush, slam, smash, trapped, caught in, shut, severed, amputate, cut/chop/slice off, hammer, door, jam in`,
  WOUND: `상처, 꿰매다, 실밥, 봉합, 딱지, 피어싱, 다친/베인/까진/찔린/뚫은/긁힌 데/곳/부위/자리
    wound, stitch, suture, scab, piercing, tattoo`,
  BITTEN: `물리다, 물었, 물어서, 깨물다, 뜯기다, 할퀴다, 물어뿌다, 물어뿟, 물어버리다, 물어뜯다, 물고
    bite, bit, bitten, nip, maul`,
  STUNG: "쏘이다, 쏘았, 쐈다, 쐬였, 쏨, sting, stung, stinger",
  ANIMAL: `개, 강아지, 고양이, 길고양이, 길냥이, 냥이, 반려견, 유기견, 들개, 진돗개, 햄스터, 쥐 한테/에게, 박쥐
    너구리, 동물, 원숭이, 강생이, 개새끼, 고냥이, 댕댕이, 멍멍이
    dog, puppy, cat, kitten, hamster, rat, mouse, bat, raccoon, squirrel, monkey, animal, stray, rabbit`,
  INSECT: `벌레, 모기, 개미, 빈대, 벼룩, 지네, 거미, 곤충, 나방, 날벌레, 벌거지
    insect, bug, mosquito, mozzie, ant, bedbug, flea, spider, centipede, midge, gnat, moth, horsefly`,
  WENT_IN: `들어가다, 넣다, 튀다, 튀었, 집어넣다, 쑤셔넣다, 뿌리다
    got/went/flew/blew/gone in/into, splash, spray, squirt, put, push, shove, insert`,
  STUCK: "걸리다, 박히다, 끼다, 끼었, 안 빠지다, 이물감, stuck, lodge, caught, wedged",
  SPECK: `먼지, 모래, 티, 티끌, 쇳가루, 가루, 톱밥, 파편, 렌즈, 뭐, 뭔가, 뭐가, 이물, 이물질
    dust, sand, grit, speck, dirt, sawdust, metal, lens, contact, something, debris`,
  OBJECT: `동전, 건전지, 배터리, 전지, 자석, 구슬, 장난감, 레고, 블록, 단추, 비비탄, 콩, 스티커, 면봉, 반지, 바둑돌
    클립, 핀, 플라스틱, 비닐, 씨, 틀니, 이물, 이물질, 나사, 비즈
    coin, penny, quarter, battery, magnet, marble, bead, toy, lego, button, pea, bean, sticker, cotton, q tip
    earbud, eraser, pin, plastic, object, screw, pebble, earring, crayon`,
  CHEMICAL: `락스, 세제, 표백제, 세정제, 세척제, 살충제, 농약, 제초제, 쥐약, 화학, 약품, 염산, 본드, 접착제, 염색약
    소독제, 소독약, 아세톤, 부동액, 휘발유, 신나, 시너, 샴푸, 스프레이, 방향제, 유연제, 나프탈렌, 매니큐어, 화장품
    시멘트, 독버섯, 야생 버섯, 복어
    bleach, detergent, cleaner, cleaning, chemical, pesticide, insecticide, weedkiller, weed killer, antifreeze
    glue, superglue, dye, sanitizer, sanitiser, disinfectant, acetone, solvent, thinner, gasoline, petrol, shampoo
    chlorine, ammonia, laundry/dishwasher/tide pod/tablet, pepper spray, wild mushroom/berry, battery acid
    oven cleaner, unblocker, drain cleaner/unblocker, descaler, white spirit, polish remover, rat poison, lye
    fertilizer, softener, mothball, vape liquid/juice`,
  HOT_THING: `끓다, 뜨거운, 기름, 냄비, 프라이팬, 후라이팬, 다리미, 고데기, 난로, 오븐, 불에, 수증기, 전기장판, 핫팩
    국물, 뚝배기, 배기통
    boiling, stove, oven, iron, kettle, pan, oil, grease, steam, straightener, grill, exhaust, campfire
    hot water/coffee/tea/soup`,
  MEDICINE: `약, 알약, 약물, 감기약, 두통약, 혈압약, 한약, 처방, 복용, 항생제, 진통제, 소염제, 해열제, 수면제
    항우울제, 안정제, 타이레놀, 영양제, 주사, 백신, 접종, 조영제, 스테로이드, 항암, 피임약, 다이어트약
    medicine, medication, med, meds, drug, pill, tablet, dose, prescription, prescribed, antibiotic, painkiller
    antidepressant, sleeping pill/tablet, tylenol, paracetamol, acetaminophen, ibuprofen, advil, aspirin, statin
    vaccine, vaccination, injection, booster, flu shot/jab, lipitor, metformin, prednisone, steroid, amoxicillin
    sertraline, zoloft, naproxen, diclofenac`,
  TOOK: `먹다, 마시다, 삼키다, 복용, 들이키다, 들이켜다, 드시다, 핥다
    take, took, taken, drink, drank, swallow, ate, eaten, ingest, lick, sip, chew`,
  TOO_MANY: `한꺼번에, 과다, 과량, 너무 많이, 여러 알, 한 통, 한 움큼, 두 배, 두 번, 중복, 4~999 알/정
    열/스무/수십 알
    too many/much, whole/entire bottle/pack/box, handful, double, twice, extra, at once`,
  ALCOHOL: `술, 소주, 맥주, 양주, 막걸리, 와인, 음주, 과음, 폭음, 회식, 폭탄주, 소맥, 만취, 취하다
    alcohol, beer, wine, vodka, whiskey, tequila, soju, booze, drunk, shots, binge
    drank/drinking much/heavily/lot/last, after/from/of drinking, night out`,
  SURGERY: `수술, 시술, 내시경, 퇴원, 발치, 절개, 마취, 복강경, 제거술, 사랑니/이/이빨 뽑다, 라식, 라섹, 성형, 필러
    surgery, operation, op, postop, surgical, procedure, incision, appendectomy, hysterectomy, replacement, biopsy
    colonoscopy, removed, extraction, tooth/teeth pulled, wisdom tooth/teeth out, tonsils/appendix/gallbladder out
    keyhole, laparoscopy, anesthesia, anaesthetic, stent, bypass, vasectomy, tonsillectomy, operated`,
  VEHICLE: `차, 자동차, 차량, 택시, 버스, 트럭, 오토바이, 자전거, 킥보드, 뒤차, 뒷차, 운전
    car, truck, bus, taxi, van, vehicle, motorcycle, motorbike, bike, bicycle, scooter, traffic, driving`,
  SUN: `햇볕, 햇빛, 햇살, 자외선, 땡볕, 뙤약볕, 선탠, 태닝, 해수욕, 바닷가, 물놀이, 워터파크
    sun, beach, sunbathe, tanning, sunscreen, in sun, sunblock, suncream, spf, sunbed`,
  HOT_WEATHER: `더위, 폭염, 땡볕, 뙤약볕, 무더위, 더운, 더워서, 찜질방, 사우나, 비닐하우스
    heat, heatwave, sauna, hot day/weather/car/sun/outside, in sun, in the sun`,
  COLD_WEATHER: `추위, 추운, 한파, 영하, 눈밭, 겨울, 스키, 얼음물
    in/from the cold, snow, cold weather/outside, freezing, skiing, winter, subzero`,
  WATER: `수영장, 욕조, 계곡, 바다, 강물, 물놀이, 수영, 목욕탕, 물속
    pool, bathtub, bath, lake, river, sea, ocean, swim`,
};
