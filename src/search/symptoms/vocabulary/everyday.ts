/** Words and expressions that only look like a complaint, or like a typo of one. Listing them keeps them out. */
export const EVERYDAY = `아파트, 아프리카, 아이스, 아이폰, 아이디, 아이돌, 아이고, 아이템, 아가씨, 애인, 애매, 딸기
  담배, 택배, 배달, 배우다, 배고프다, 배 고프다, 배송, 배추, 배드민턴, 배 타다, 목요일, 목욕, 목적, 목표, 목록
  목걸이, 목도리, 눈치, 눈 오다/내리다, 눈사람, 코로, 코트, 코스, 손님, 손해, 발표, 발생, 발견, 발전, 발달, 발라
  등산, 등록, 등등, 등교, 입원, 입구, 입니다, 입고, 입었, 입어, 귀가 하다/후, 귀찮다, 귀엽다, 피자, 피우다, 피하다
  피해, 피아노, 커피, 변하다, 변경, 약간, 약속, 약국, 예약, 토요일, 토마토, 토익, 열심, 열쇠, 열리다, 열어, 열고
  열었, 열흘, 열 번/시/개/명/시간/배, 한/두/세/네/몇 개, 1~999 개/점/등/배/위, 개월, 개인, 벌써, 잠깐, 잠시, 잠실
  점심, 점점, 혹시, 혹은, 질문, 냉장고, 냉면, 속상, 속도, 안경, 안녕, 안전, 안내, 안 에/쪽/으로, 동안, 말고, 정말
  살짝, 15~64 살/세, 이마트, 감사, 머리 자르다, 기다리다, 노래방, 노래 듣다/부르다, 검사, 검색, 검진, 사과, 이상
  어떻다, 할 수 없다, 어쩔 수 없다, 이유 없다, 상관 없다, 뿐만 아니다, 설사약, 동상이몽, 사고 싶다
  화상 회의/통화/채팅, 3~999 일/주/달/년 넘다, 양반다리, 사다리, 열 받다, 오늘, 어제, 내일, 요즘, 사랑, 사람, 토끼
  바람 불면, 제목, 그리고, 그런데, 병원, 선생님, 학생, 학교, 회사, 친구, 시간, 아침, 저녁, 정도, 부분, 증상, 운동
  날씨, 여행, 공부, 치료, 가능, 가끔, 갑상선, 피검사, 피부과, 체크, 자체, 전체, 대체, 교체, 신체, 상체, 하체, 가스불
  가스 레인지, 이번, 위해, 주위, 범위, 직장, 화장, 운동장, 공장, 사장, 시장, 성장, 다이어트, 관계 없다, 인간 관계
  대인 관계, 팔자, 10~90 대, 모기 물린 것/거 처럼/같다, 마취한 것/듯, 맥박 뛰듯, 피 쏠리다, 동전만
  출산한/낳은 지 2~60 년, 밥 안 넘어가다, 술 취한 사람/것/듯, 엘리베이터, 베이비, 베이지, 베이스, 베이킹, 베이컨
  칼질, 손질, 체질, 물질, 축구/야구/농구/배구/운동 경기, 경기도, 마무리, 아무리, 가슴살, 닭다리, 닭발, 족발, 곱창
  고추장, 고추가루, 매운 고추, 키우다, 아이/애/아기/애들 키우다/엄마/아빠/맘
  아이/애 하나/둘/셋 키우다/엄마/아빠/낳다, 말씀 못/안 드리다
  한테/에게/부모님께/아무한테도/창피해서/부끄러워서 말 못/안, 구멍, 어릴 때, 초등학생/아기/애기 때, 담배 안/못
  술 담배, 술 안, 키 140~199, 몸무게 30~150, 시간 없다, 효과 없다, 소용 없다, 차도 없다, 이상 없다, 문제 없다
  병원 못/안, 얼마 안, 밖에 안, 안 그래도, 18~70 살/세/대 아들/딸/손자/손녀/조카, 대학생/성인/직장인/결혼한 아들/딸
  주변, 껍질, 눈/머리/손/얼굴/피부 예쁘다/좋다, 팔고, 팔았, 살고, 살면서
  back and forth, day/week/month/year/while back, a/little/tiny bit, bit of, right now/away/after/before/here
  all right, heading, headed, on other hand, second hand, cut down/out, hair cut, power cut, period of
  long/short/trial period, cold water/drink/air/beer/brew/food/shower/compress/pack, in/last/this fall
  fall/fell in love, fall/fell apart/behind/ill, take/lunch/coffee/spring break, break/broke up/down
  no idea/matter/reason/wonder, dont know, sick of/leave/day, tired of, passed away, ice cream, feet/foot tall/away
  1~999 feet/foot, well, fine, about, after, again, being, below, board, bread, breed, bring, chess, cheat, chose
  coach, couch, could, dairy, diary, first, flood, forth, found, from, form, going, great, heard, hello, horse
  house, later, lately, least, might, month, mouse, never, other, paint, plain, quite, rough, round, selling
  sitting, setting, shopping, since, smelling, spelling, start, still, store, sweet, taste, thanks, there, these
  thing, think, those, three, threat, though, thought, through, tough, tried, trial, until, waiting, wanting, watch
  water, weather, where, which, while, whole, working, world, would, morning, evening, meeting, reading, parking
  present, pretty, station, started, several, nothing, anything, getting, feeling, looking, cooking, booking
  playing, spending, blending, teaching, worse, write, best, salt, sale, trip, tire, rose, blue, lots, post, stop
  time, item, here, wear, year, dear, near, last, life, file, felt, fast, east, diet, code, test, name, mean, same
  some, home, were, said, does, overall, oven cleaner, look over shoulder, roll back, under/below right/left rib
  under/below rib, belly button, out of butt/bum/bottom, labored, laboured, flu like, all over place
  dont/cant see point, camping, camp, shipping, sweeping, blessing, boarding, sweetie, winning, pitching, wheeling
  mingling, juggling, cruising, freezer, slipper, custom, contest, consultation, confession, expression, impression
  direction, inspection, digital, migrate, pumping, jumping, dumping, tickets, ticket, snack, sneak, steak
  as child/kid/baby, mom/mum/mother/dad/father of, dont drink/smoke, didnt/doesnt/not/isnt/hasnt help
  no problem/issue, see doctor/gp/dr/dentist/specialist, 18~70 year/yr old son/daughter, adult/grown son/daughter
  right place, lets/will/gonna head, back home/then
  come/go/call/be/way/bring/grow/pay/text/flew/fly/drive/switch back, get/move back from/to/home/in, not sure
  knife slip`;

/** Words for the body that as often mean something else, and so count only beside a complaint. */
export const HOMONYM = `눈, 배, 등, 손, 발, 팔, 살, 속, 골, 맥, 질, 입, 다리, 머리, 고개, 고추, 신장, 여기저기
  아래가, 아래에서, 밑에서, 밑이, 위가, 장이, 볼이, 볼에, 중지, 이 가/를/도/하나/두개, 음성, 변, 볼일, 변기, 느낌이
  자고, 자는, 자면, 자요, 자서, 잤다, 자겠, 잡니다
  back, head, hand, face, heart, foot, feet, hair, temple, palm, sole, arch, nail, nuts, balls, crown, filling, gum
  joint, everything, everywhere, all over, my side, down there, air, period, cycle, weight, voice, shit, crap, wee
  sensation, feeling in, sleep, slept, asleep, body`;
