const HAND = "손, 양손, 왼손, 오른손, 손등, 손바닥, 손발, 수족, hand, palm, knuckle";
const FINGER = "손가락, 손꾸락, 손끝, 손마디, 엄지, 검지, 중지, 약지, finger, fingertip, thumb, pinky, pinkie";
const TOE = "발가락, 발꼬락, 엄지/새끼 발가락, 발끝, toe";
const FOOT = `발, 양발, 왼발, 오른발, 발등, 발바닥, 발볼, 뒤꿈치, 뒷꿈치, 발꿈치, 손발, 아킬레스, ${TOE}, 발뒤꿈치
  뒤축, 뒷굼치, 뒤굼치, 발날, 앞꿈치
  foot, feet, heel, sole, arch, achilles, instep, ball of foot`;
const ANKLE = "발목, 발모가지, 복숭아뼈, 복사뼈, ankle";
const LEG = `다리, 종아리, 허벅지, 정강이, 장딴지, 허벅다리, 팔다리, 햄스트링, 하지가, 하체가, 장단지, 정갱이
  넓적다리, 대퇴
  leg, calf, calves, thigh, shin, hamstring, quad, limb, extremity, lower leg`;
const ARM = `팔, 양팔, 왼팔, 오른팔, 팔뚝, 팔꿈치, 팔굼치, 팔다리, 엘보, 이두, 상완, 전완, 팔쭉지, 삼두
  arm, forearm, elbow, bicep, tricep, limb, extremity`;
const KNEE = "무릎, 무릅, 무르팍, 물팍, 도가니, 오금, 슬개골, knee, kneecap, patella";
const WRIST = "손목, 팔목, 손모가지, wrist";
const LOWER_BELLY = "아랫배, 아래배, 하복부, 배꼽 아래/밑, lower/low belly/abdomen/abdominal/stomach/tummy";
const EYELID = "눈꺼풀, 눈커풀, 눈두덩, 쌍꺼풀, 속눈썹, 눈 밑, eyelid, eye lid, eyelash, lash line, lid";

/** Parts of the body. 목 is both the neck and the throat: the words near it decide. */
export const BODY = {
  HEAD: `머리, 머리통, 머릿속, 골, 골치, 대가리, 뒤통수, 뒷통수, 뒷골, 뒷머리, 옆머리, 앞머리, 정수리, 관자놀이
    이마, 대그빡, 머리빡, 대갈통, 머리골, 눈썹 위, 눈썹뼈, 후두부, 전두부, 측두부, 뒤골, 뇌
    head, temple, forehead, skull, back of head/skull, noggin, brain, eyebrow, brow`,
  HAIR: "머리카락, 머리칼, 머리숱, 모발, 머리털, 가르마, hair, hairline",
  FACE: `얼굴, 안면, 볼이, 볼에, 뺨, 광대, 미간, 낯, 낯짝, 콧잔등, 인중
    face, facial, cheek, cheekbone, jawline, half face`,
  EYE: "눈, 눈알, 눈깔, 눈동자, 안구, 흰자, 각막, 눈가, 눈앞, 양눈, eye, eyeball, cornea, white of eye",
  EYELID,
  EAR: "귀, 귓속, 귓구멍, 귓불, 귓볼, 귓바퀴, 고막, ear, eardrum, earlobe",
  NOSE: "코, 콧구멍, 콧속, 콧등, 콧대, nose, nostril, nasal",
  MOUTH: `입, 입안, 입속, 입천장, 입가, 입꼬리, 구강, 혀, 혓바닥, 볼 안쪽
    mouth, tongue, palate, inside cheek, inside of cheek`,
  LIP: "입술, lip",
  TOOTH: `이 가/를/도/하나/두개, 이빨, 잇발, 치아, 어금니, 앞니, 송곳니, 사랑니, 아랫니, 윗니, 영구치, 임플란트
    크라운, 이 에/통증
    tooth, teeth, molar, dental, filling, crown`,
  GUM: "잇몸, 이몸, 치은, gum",
  JAW: "턱, 턱관절, 아래턱, 악관절, 아구, 아구창, 턱주가리, 귀 앞, jaw, jawbone",
  THROAT: `목, 목구멍, 목구녕, 목안, 목젖, 편도, 편도선, 인후, 식도, 후두, 인두, 목젓, 기관지
    throat, tonsil, esophagus, oesophagus, gullet, back of throat, uvula`,
  NECK: "목, 뒷목, 목덜미, 뒷덜미, 목 뒤, 목뼈, 고개, 모가지, 경추, neck, nape, cervical, back of neck",
  CHEST: "가슴, 가심, 가슴팍, 앙가슴, 흉부, 흉골, 복장뼈, chest, sternum, breastbone, breast bone",
  RIB: "갈비뼈, 갈빗대, 늑골, rib, ribcage",
  HEART: "심장, 맥박, 맥, 심박, 심박수, 박동, 염통, heart, heartbeat, heart beat/rate, pulse, ticker",
  BREAST: "유방, 젖가슴, 젖, 유두, 젖꼭지, 유륜, breast, boob, nipple",
  BELLY: `배, 뱃속, 배때기, 배때지, 복부, 윗배, 상복부, 배꼽, 위가, 위장, 장이, 명치, 오목가슴, ${LOWER_BELLY}, 창자
    창시, 배아지, 배가지, 뱃가죽, 왼배, 오른배, 옆배, 배통
    stomach, stomache, belly, tummy, abdomen, abdominal, abdo, gut, intestine, intestinal, gastric, navel
    epigastric, gi, quadrant, midsection, insides, upper abdomen`,
  LOWER_BELLY,
  INSIDES: "속, 명치, 위가, 위장, 오목가슴",
  FLANK: "옆구리, 신장, 콩팥, flank, kidney, loin, my side",
  BACK: `허리, 등, 등짝, 등허리, 등뼈, 등골, 척추, 요추, 꼬리뼈, 허리춤, 잔등, 등판, 등쪽, 허리뼈, 기립근
    back, spine, spinal, lumbar, tailbone, coccyx, lower/upper/low/mid back, sacrum, sacroiliac, small of back
    be my back`,
  SHOULDER: `어깨, 어깻죽지, 어깨죽지, 날개뼈, 날갯죽지, 견갑골, 승모근, 쇄골
    shoulder, shoulder blade, collarbone, deltoid`,
  HIP: "엉덩이, 엉치, 궁둥이, 궁뎅이, 방뎅이, 고관절, 골반, 둔부, hip, buttock, butt, glute",
  PELVIS: "골반, 자궁, 난소, 치골, pelvis, pelvic, ovary, ovarian, uterus, uterine, womb",
  GROIN: "사타구니, 서혜부, 가랑이, groin, crotch",
  ARMPIT: "겨드랑이, 겨드랑, 귀 밑/뒤/아래, 턱 밑/아래, armpit, underarm, under jaw/arm/chin, behind ear",
  ANUS: "항문, 똥꼬, 똥구멍, anus, anal, rectum, rectal, butthole, bum, back passage, my bottom",
  TESTICLE: `고환, 불알, 부랄, 음낭
    testicle, testicular, testis, testes, scrotum, balls, nuts, left/right ball/nut`,
  GENITALS: `성기, 생식기, 음경, 귀두, 포피, 고추, 요도, 자지에
    penis, penile, genital, foreskin, dick, willy, private part/area, privates, urethra, down there`,
  VAGINA: `질, 음부, 외음부, 소음순, 대음순, 밑이, 밑에서, 아래가, 아래에서, 소중이, 와이존, y 존, 밑으로
    vagina, vaginal, vulva, labia, down there/below`,
  ARM,
  WRIST,
  HAND: `${HAND}, ${FINGER}, back of hand`,
  FINGER_OR_TOE: `${FINGER}, ${TOE}, 손톱, 발톱, fingernail, toenail`,
  NAIL: "손톱, 발톱, 엄지 발톱/손톱, nail, toenail, fingernail, cuticle",
  LEG: `${LEG}, back of leg/thigh/calf`,
  KNEE: `${KNEE}, back of knee`,
  ANKLE,
  FOOT,
  LIMB: `${ARM}, ${WRIST}, ${HAND}, ${FINGER}, ${LEG}, ${KNEE}, ${ANKLE}, ${FOOT}`,
  JOINT: "관절, 마디, 마디마디, 뼈마디, 삭신, joint",
  MUSCLE: "근육, 힘줄, muscle, muscular, tendon",
  BONE: "뼈, 코뼈, 쇄골, 갈비뼈, bone, collarbone",
  SKIN: "피부, 살갗, 살, 살가죽, 두피, skin, scalp",
  WHOLE_BODY: `몸, 온몸, 전신, 몸뚱이, 몸통, 삭신, 여기저기
    body, all over, everywhere, everything, torso, head to toe`,
};

export const SIDES = {
  ONE_SIDE: "한쪽, 한 편, 반쪽, 편측, 반신, one side/sided/arm/leg, left/right side, half of, half face/body",
  LEFT_OR_RIGHT: "왼쪽, 오른쪽, 좌측, 우측, 왼팔, 오른팔, 왼손, 오른손, left, right",
};
