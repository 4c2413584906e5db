import type { check as english } from "../en/check";

export const check: typeof english = {
  suggestions: {
    title: "가장 가까운 증상은?",
    youTyped: "입력한 내용",
    matched: "‘%{words}’ 표현과 맞아요",
    pending: "스마트 검색으로 더 찾는 중",
    noneFit: "맞는 게 없어요",
    unavailable: "스마트 검색을 쓸 수 없어요",
    ending: {
      unavailable: "대신 키워드로 찾았어요.",
      offline: "오프라인인 것 같아요. 대신 키워드로 찾았어요.",
    },
    noMatch: "입력한 내용과 맞는 증상이 없어요",
    pickInstead: "대신 아픈 부위를 골라 주세요.",
  },
  picker: {
    title: "부위로 찾기",
    breadcrumb: "지금까지 고른 항목",
    allAreas: "전체 부위",
    area: "어디가 불편한가요?",
    category: "어떤 종류인가요?",
    symptom: "가장 가까운 증상은?",
  },
  questions: {
    number: "질문 %{number}",
    progress: "진행 상황",
    pickFirst: "처음 해당하는 것을 고르세요. 없으면 맨 아래 ‘해당 없음’을 누르세요.",
  },
  careLevel: {
    call: {
      name: "지금 119에 전화",
      advice: "생명이 위험할 수 있어요. 119가 할 일을 알려 주고, 받아 줄 응급실을 찾아 줘요.",
    },
    er: {
      name: "지금 응급실로",
      advice: "미루면 안 돼요. 택시나 다른 사람이 운전하는 차로 가고, 가는 중에 나빠지면 119에 전화하세요.",
    },
    clinicToday: {
      name: "오늘 진료받기",
      advice: "답변으로는 응급 상황 같지 않지만, 의사의 진료가 필요해요.",
    },
    pharmacy: {
      name: "약국에서 상담",
      advice: "약사와 상담하면 도움이 돼요. 먹고 있는 약이 있으면 함께 알려 주세요.",
    },
    selfCare: {
      name: "집에서 돌보기",
      advice: "대개 집에서 돌볼 수 있어요. 나빠지면 진료를 받으세요.",
    },
  },
  result: {
    reopened: "저장된 결과예요. 상태가 달라졌다면 다시 확인하세요.",
    why: "이렇게 안내하는 이유",
    department: "찾아갈 진료과",
    departmentIfWorse: "진료가 필요해지면 찾아갈 곳",
    firstAid: "응급처치 방법",
    seekCareIf: "이럴 땐 진료를 받으세요",
    urgentIf: "이럴 땐 미루지 마세요",
    alsoConsider: "함께 살펴볼 증상",
    note: "메모",
    noteExample: "예: 먹은 약과 시간",
    noteTooLong: "앞의 %{max}자만 저장돼요. 메모를 줄여 주세요.",
    share: "공유",
    shareFailed: "여기서는 공유할 수 없어요",
    places: "추천 기관",
    startOver: "처음부터 다시",
    gone: "더 이상 볼 수 없는 항목이에요",
  },
  staff: {
    title: "의료진에게 보여 주기",
    detail: "답변을 한국어와 영어로 보여 줘요",
    symptom: "증상",
    time: "확인한 시각",
    findings: "주요 증상",
    answers: "답변",
    denied: "없다고 답한 증상",
    deniedSign: "[없음] %{sign}",
    driver: "택시 기사님께",
    takeMe: "이곳으로 가 주세요.",
    choosePlace: "택시 기사님께 보여 줄 곳",
  },
};
