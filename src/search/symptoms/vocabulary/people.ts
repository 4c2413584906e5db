const BABY = `아기, 애기, 아가, 얼라, 신생아, 영아, 갓난아기, 갓난애, 젖먹이, 돌쟁이, 돌 지나다/되다, 생후, 백일
  태어난 지, 기저귀, 분유, 이유식, 조리원, 1~36 개월 된/아기/아이/애기/아들/딸/남아/여아/차
  1~36 개월 인데/이에요/이고/이구/입니다/짜리, 갓난쟁이
  baby, bub, bubba, newborn, new born, infant, neonate, nappy, diaper
  1~36/one/two/three/four/five/six/seven/eight/nine/ten/eleven/eighteen day/week/month/mo/wk old, 1~36 mo, my lo`;

export const PEOPLE = {
  BABY,
  CHILD: `${BABY}, 아이, 애, 애들, 우리애, 울애, 큰애, 작은애, 딸, 딸아이, 딸애, 딸내미, 딸래미, 아들, 첫째, 둘째
    셋째, 막내, 손주, 손자, 손녀, 조카, 유아, 소아, 어린이, 어린이집, 유치원, 초등학생, 초딩, 남아가, 남아인데
    남아입니다, 여아, 꼬마, 두돌, 1~14 살/세, 한/두/세/네/다섯/여섯/일곱/여덟/아홉/열 살, 초 1~6, 초등, 얘가
    아들내미, 아들래미, 손지, 자녀
    child, children, kid, kiddo, toddler, son, daughter, grandson, granddaughter, grandchild, niece, nephew
    preschooler, little one/boy/girl/guy, my boy/girl, youngest, daycare, nursery, kindergarten, pediatric
    1~14/one/two/three/four/five/six/seven/eight/nine/ten/eleven/twelve year/yr/y old/o, 1~14 yo, my dd/ds, tot
    grandbaby, runny/watery/explosive nappy/diaper`,
  PREGNANT: `임신, 임산부, 임부, 만삭, 막달, 예정일, 입덧, 태아, 태동, 뱃속 아기/아이/애기, 5~42 주차
    12~42 주 인데/산모/입니다/예요
    pregnant, pregnancy, preggo, trimester, expecting, due date, morning sickness, hyperemesis, 4~42 week along/gone
    20~42 week, due next/tomorrow/today/any, my bump, 20~42 wks, unborn`,
  GAVE_BIRTH: `출산, 산후, 분만, 제왕절개, 산욕, 아기/아이/애/애기/첫째/둘째 낳다, 오로
    postpartum, post partum/natal, postnatal, gave/give/given/after/since birth, childbirth, after/since delivery
    c section, cesarean, caesarean, had/having/delivered baby, episiotomy, lochia, just had baby, after baby born
    new mom/mum`,
  ELDER: `할머니, 할아버지, 어르신, 노인, 어머니, 아버지, 어머님, 아버님, 노모, 부모님, 65~110 세/살
    grandma, grandpa, grandmother, grandfather, granny, grandad, nan, elderly, mother, father, mom, mum, dad`,
  SOMEONE: `남편, 아내, 남자친구, 남친, 여자친구, 여친, 애인, 아빠, 동거인, 선배, 상사, 모르는 사람, 누가, 누군가
    취객, 친구한테, 친구에게, 친구들
    husband, wife, boyfriend, girlfriend, partner, ex, stepdad, stepfather, someone, somebody, stranger, guy, man
    neighbor, neighbour, people, roommate, boss`,
};
