/** Words and expressions that only look like a complaint, or like a typo of one. Listing them keeps them out. */
export const EVERYDAY = `아파트, 아프리카, 아이스, 아이폰, 아이디, 아이돌, 아이고, 아이템, 아가씨, 애인, 애매, 딸기
  담배, 택배, 배달, 배우다, 배고프다, 배 고프다, 배송, 배추, 배드민턴, 배 타다, 목요일, 목욕, 목적, 목표, 목록
  목걸이, 목도리, 눈치, 눈 오다/내리다, 눈사람, 코로, 코트, 코스, 손님, 손해, 발표, 발생, 발견, 발전, 발달, 발라
  등산, 등록, 등등, 등교, 입원, 입구, 입니다, 입고, 입었, 입어, 팔다 고/아/았, 귀가 하다/후, 귀찮다, 귀엽다, 피자
  피우다, 피하다, 피해, 피아노, 커피, 변하다, 변경, 약간, 약속, 약국, 예약, 토요일, 토마토, 토익, 열심, 열쇠, 열리다
  열어, 열고, 열었, 열흘, 열 번/시/개/명/시간/배, 한/두/세/네/몇 개, 1~999 개/점/등/배/위, 개월, 개인, 벌써, 잠깐
  잠시, 잠실, 점심, 점점, 혹시, 혹은, 질문, 냉장고, 냉면, 속상, 속도, 안경, 안녕, 안전, 안내, 안 에/쪽/으로, 동안
  말고, 정말, 살짝, 살다 고/아/면, 15~64 살/세, 이마트, 감사, 감기다 지/고, 머리 자르다, 다리다 미/려, 기다리다
  나가다 서/면, 노래방, 노래 듣다/부르다, 검사, 검색, 검진, 검토, 사과, 우리, 이상, 어떻다, 할 수 없다, 어쩔 수 없다
  이유 없다, 상관 없다, 뿐만 아니다, 설사약, 동상이몽, 사고 싶다, 화상 회의/통화/채팅, 3~999 일/주/달/년 넘다
  양반다리, 사다리, 열 받다, 오늘, 어제, 내일, 요즘, 사랑, 사람, 토끼, 바람 불면, 제목, 그리고, 그런데, 병원, 선생님
  학생, 학교, 회사, 친구, 시간, 아침, 저녁, 정도, 부분, 부위, 증상, 운동, 날씨, 여행, 공부, 치료, 가능, 가끔, 갑상선
  피검사, 피부과, 소화기, 체크, 자체, 전체, 대체, 교체, 신체, 상체, 하체, 가스불, 가스 레인지, 이번, 위해, 주위
  범위, 직장, 화장, 운동장, 공장, 사장, 시장, 성장, 다이어트, 관계 없다, 인간 관계, 대인 관계, 팔자, 10~90 대
  모기 물린 것/거 처럼/같다, 마취한 것/듯, 맥박 뛰듯, 피 쏠리다, 동전만, 출산한/낳은 지 2~60 년, 밥 안 넘어가다
  come/came/go/going/went/get/got/getting/call/be/way/bring/put/look/grow/cut/hold/pay/text/flew/fly/drive/move/switch back
  back to/home/then/again/from, back and forth, day/week/month/year/while back, a/little/tiny bit, bit of
  right now/away/after/before/here, all right, head to/home/out/over/off, heading, headed, on other hand
  second hand, cut down/out, hair cut, power cut, period of, long/short/trial period
  cold water/drink/air/beer/brew/food/shower/compress/pack, in/last/this fall, fall/fell in love
  fall/fell apart/behind/ill, take/lunch/coffee/spring break, break/broke up/down, no idea/matter/reason/wonder
  not sure/only/just, dont know, sick of/leave/day, tired of, passed away, ice cream, feet/foot tall/away
  1~999 feet/foot, well, fine, about, after, again, being, below, board, bread, breed, bring, chess, cheat, chose
  coach, couch, could, dairy, diary, first, flood, forth, found, from, form, going, great, heard, hello, horse
  house, later, lately, least, might, month, mouse, never, other, paint, plain, quite, rough, round, selling
  sitting, setting, shopping, since, smelling, spelling, start, still, store, sweet, taste, thanks, there, these
  thing, think, those, three, threat, though, thought, through, tough, tried, trial, until, waiting, wanting, watch
  water, weather, where, which, while, whole, working, world, would, morning, evening, meeting, reading, parking
  present, pretty, station, started, several, nothing, anything, getting, feeling, looking, cooking, booking
  playing, spending, blending, teaching, worse, write, best, salt, sale, trip, tire, rose, blue, lots, post, stop
  time, item, here, wear, year, dear, near, last, life, file, felt, fast, east, diet, code, test, name, mean, same
  some, home, were, said, does, has/is gone in/into/to/up/down/on, overall, oven cleaner, look over shoulder
  roll back, under/below right/left rib, under/below rib, belly button, out of butt/bum/bottom, labored, laboured
  flu like, all over place`;

/** Body parts that as often mean something else, and so count only beside a complaint. */
export const HOMONYM = `눈, 배, 등, 손, 발, 팔, 살, 속, 골, 맥, 질, 입, 다리, 머리, 고개, 고추, 신장, 여기저기
  아래가, 아래에서, 밑에서, 밑이, 위가, 장이, 볼이, 볼에, 중지, 이 가/를/도/하나/두개
  back, head, hand, face, heart, foot, feet, hair, temple, palm, sole, arch, nail, nuts, balls, crown, filling, gum
  joint, everything, everywhere, all over, my side, down there`;
