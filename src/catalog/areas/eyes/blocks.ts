import { answer, ask, needsDoctor, needsEr, no, notSure, redFlag, yes } from "../../authoring";

export const chemicalSplash = redFlag(
  "chemical",
  "세제, 락스 같은 화학물질이 눈에 들어갔어요",
  "A chemical, such as bleach or a cleaner, got in the eye",
  "chemical-in-eye",
);

export const piercedEye = redFlag(
  "pierced",
  "눈알이 찔리거나 베였거나 무언가 박혀 있어요",
  "The eyeball is pierced or cut, or something is embedded in it",
  "eye-injury",
);

export const eyePressureAttack = redFlag(
  "pressure-attack",
  "한쪽 눈이 갑자기 몹시 아프면서 두통, 구토가 있거나 불빛에 무지개 테가 보여요",
  "Sudden strong pain in one eye, with headache, vomiting or haloes around lights",
  "vision-change",
);

export const curtainOverSight = redFlag(
  "curtain",
  "커튼이나 그림자가 시야 한쪽을 가려요",
  "A curtain or shadow is covering part of the view",
  "vision-change",
);

export const misshapenPupil = redFlag(
  "misshapen-pupil",
  "동공 모양이 찌그러졌거나 눈알에서 피나 끈적한 액체가 새요",
  "The pupil is misshapen, or blood or jelly is leaking from the eyeball",
  "eye-injury",
);

export const sightLostToInjury = redFlag(
  "sight-lost",
  "다친 눈이 거의 또는 전혀 안 보여요",
  "The injured eye sees little or nothing",
  "eye-injury",
);

export const infectionBehindEye = needsEr(
  "behind-eye",
  "눈 주위가 빨갛게 붓고, 열이 나거나 눈을 움직일 때 아프거나 눈이 튀어나와요",
  "Red swelling around the eye, with fever, pain on moving the eye or a bulging eye",
  "waiting-for-help",
);

export const painWithWorseSight = needsEr(
  "pain-and-blur",
  "눈이 아프고, 깜빡여도 전보다 잘 안 보여요",
  "A painful eye with worse sight that blinking does not clear",
  "vision-change",
);

export const spotOnCornea = needsEr(
  "white-spot",
  "눈이 아프고 검은자에 하얀 점이 생겼어요",
  "A painful eye with a new white spot on its coloured part",
  "vision-change",
);

export const afterEyeSurgery = needsEr(
  "after-surgery",
  "눈 수술이나 눈 주사 뒤 2주 안에 더 아프거나 더 안 보여요",
  "Growing pain or worse sight within 2 weeks of an eye operation or injection",
  "vision-change",
);

export const fastFragment = needsEr(
  "fast-fragment",
  "그라인더, 망치, 예초기 작업 중에 파편이 눈에 튀었어요",
  "A fragment hit the eye during grinding, hammering or strimming",
  "eye-injury",
);

export const templeSigns = needsEr(
  "temple",
  "50세 이상이고, 관자놀이를 누르면 아프거나 씹을 때 턱이 아파요",
  "Aged 50 or over, with a tender temple or jaw pain when chewing",
  "vision-change",
);

export const lightHurts = needsDoctor(
  "light",
  "눈이 아파서 보통 밝기의 빛도 보기 힘들어요",
  "Ordinary light hurts the eye too much to look at",
);

export const lensWearer = needsDoctor(
  "lenses",
  "콘택트렌즈를 끼는데 눈이 빨갛거나 아파요",
  "A red or painful eye in a contact lens wearer",
);

export const sightNow = ask(
  "sight-now",
  "한 눈씩 가리고 보면 어떤가요?",
  "Covering one eye at a time, how is the sight?",
  [
    redFlag(
      "going",
      "한쪽 눈이 거의 안 보이거나 빠르게 어두워져요",
      "One eye sees almost nothing, or is darkening fast",
      "waiting-for-help",
    ),
    answer("blurred", "평소보다 흐려요", "More blurred than usual"),
    answer("usual", "평소와 같아요", "As usual"),
    notSure(),
  ],
);

export const whichEye = ask("which-eye", "어느 쪽 눈인가요?", "Which eye is it?", [
  answer("left", "왼쪽", "Left"),
  answer("right", "오른쪽", "Right"),
  answer("both", "양쪽", "Both"),
]);

export const contactLenses = ask("contact-lenses", "콘택트렌즈를 끼나요?", "Are contact lenses worn?", [yes(), no]);

export const eyeHistory = ask(
  "eye-history",
  "눈 수술을 받았거나 녹내장 같은 눈병이 있나요?",
  "Any past eye operation, or an eye disease such as glaucoma?",
  [yes(), no, notSure()],
);

export const painfulRedEye = needsEr(
  "red-eye",
  "한쪽 눈이 빨갛고 아프며 흐리게 보여요",
  "One eye is red, painful and blurry",
  "vision-change",
);
