import type { Signs } from "../notation";

export const HEAD_AND_MIND: Signs = {
  headache: {
    outranks: "head banging",
    means: `두통, 편두통, 지끈, 골 때리다, headache, migraine, migrane, cephalgia
      HEAD + PAIN | TIGHT | 깨지다 | 터지다 | 띵 | 띵하다 | 울리다 | 찌릿 | 찡하다 | 피 쏠리다 | 망치 | 도끼
        | burst | explode | split | pound | bang | thump | hammer | drill`,
    suggests: "HEAD + UNWELL",
    hints: "HEAD",
  },
  dizziness: {
    outranks: "일어나다 | 일어서다 | stand up + 캄캄 | 깜깜 | 핑 | 하얘지다 | go black",
    means: `어지럽다, 어지럼, 어지러움, 어질, 어찔, 아찔, 현기증, 빙빙, 빙글, 핑 돌다, 핑핑, 이석증, 메니에르, 휘청
      비틀거리다, 비틀비틀, 천장/천정/세상/하늘/방/주변/주위/땅/사방 돌다/돌아가다, 머리 돌다, 붕 뜨다
      한쪽 쏠리다, 땅/바닥 꺼지다/흔들리다/울렁, 배 탄 것/거/듯, 쓰러질 것/거/듯, 몸 돌다, 도는 것/거/느낌
      평형, 빙 돌다, 뱅뱅, 뱅글, 팽 돌다, 팽팽 돌다, 어리어리, 어찔어찔, 붕붕 뜨다, 현훈, 어리럽다, 어즈럽다
      전정, 기립성
      dizzy, dizziness, vertigo, lightheaded, lightheadedness, light headed/headedness/head, woozy, giddy
      spin, unsteady, wobbly, off balance, head rush, equilibrium, feel/felt faint
      going/about/gonna to faint/pass, might/nearly/almost faint, might/nearly/almost pass out
      going/about to pass out, on boat, like drunk, sea legs, unbalanced, imbalance, disequilibrium
      would/will/might/gonna fall over, swimmy, whirl, swirl, reeling, bppv, labyrinthitis, off kilter
      중심 | 균형 | balance | coordination & NOT
      HEAD + swim
      room/world/everything/ceiling + spin | round | tilt | sway | moving
      HEAD & 핑 | 돌다 | 멍하다 | light | floaty | fuzzy`,
    suggests: `빈혈, 저혈압, 멀미, anemia, balance, sway, stagger
      BLOOD_PRESSURE + LOW`,
    hints: "기절, 실신, HEAD, faint",
  },
  fainting: {
    outranks: `기절, 실신, 졸도, 혼절, 까무러치다, 정신/의식 잃다
      fainted, fainting, syncope, pass/black out, lost/lose consciousness, loss of consciousness`,
    means: `쓰러지다, 정신 아득/놓다/나가다, 의식 끊기다/흐려지다, 미주신경
      faint, blackout, collapse, keel over, swoon, conk out, vasovagal, drop to floor/ground
      woke | came to + on floor/ground
      next thing + on floor/ground
      came round/around + FELL | floor | ground`,
    suggests: `쓰러질 것/거/듯
      went black, going/about/gonna to faint/pass, might/nearly/almost faint, might/nearly/almost pass out
      going/about to pass out
      눈앞 + 캄캄 | 깜깜 | 하얘지다 | 노래지다`,
  },
  confusion: {
    means: `혼란, 섬망, 횡설수설, 헛소리, 엉뚱한, 딴소리, 오락가락, 혼미, 몽롱, 비몽사몽, 지남력
      이상한 말/소리 하다, 정신 흐리다/오락가락/멍하다, 멍때리다, 브레인포그, 어리둥절
      confused, confusion, disoriented, disorientated, disorientation, delirious, delirium, incoherent
      muddled, dazed, fog, foggy, fogginess, spacey, spaced out, out of it, talk nonsense
      act strange/strangely/weird, doesnt/dont know where/who, befuddled, bewildered, mental cloudiness/haze
      fuzzy/cloudy/slow thinking/headed, not himself/herself, all mixed up, think it 1900~2020
      what day/year it, lost plot
      알아보다 | 어딘지 | 어디인지 & NOT | 모르다
      make sense | recognize | recognise | think straight/clearly | know where & NOT`,
    suggests: `멍하다, 정신 없다, 헷갈리다
      집중 | concentrate | concentration | focus | thinking & NOT`,
    hints: "치매, memory, dementia",
  },
  seizure: {
    outranks: `뇌전증, 간질, 열성 경련, 열경련, 경기 하다/일으키다, 거품 물다
      seizure, convulsion, convulse, epilepsy, epileptic, seizing, had/having fit, foaming
      EYE & 뒤집히다 | 돌아가다 | 뒤집어지다 | roll back
      WHOLE_BODY | CHILD + 경련
      STIFF + SHAKE + LIMB | WHOLE_BODY | EYE`,
    means: `발작, fitting
      WHOLE_BODY + jerk
      STIFF + SHAKE
      SHAKE + uncontrollably | violently + floor | ground | tongue`,
    suggests: "경련",
  },
  "one-sided-weakness": {
    outranks: `편마비, 반신마비, 반신불수, 뇌졸중, 뇌졸증, 중풍, 뇌경색, 풍 오다/맞다, stroke, hemiplegia, tia
      ONE_SIDE + WEAK`,
    means: `LEFT_OR_RIGHT + WEAK
      ONE_SIDE + MOVE & NOT
      LEFT_OR_RIGHT & ARM | LEG + 움직이다 | move & NOT
      왼팔 | 오른팔 + 움직이다 & NOT
      ARM | HAND + WEAK
      LEFT_OR_RIGHT + ARM | HAND | LEG + hang | limp | floppy | cant grip | wont work`,
    suggests: `마비, 떨어뜨리다, paralysis, keep dropping
      LEG + WEAK
      ONE_SIDE + NUMB`,
  },
  "speech-trouble": {
    outranks: "어눌, 실어증, 구음장애, 혀 꼬이다/꼬부라지다/굳다, slur, aphasia, garbled",
    means: `stutter, stammer, mumble, sound drunk
      SPEAK & NOT | 꼬이다 | 새다 | 더듬다 | 뭉개지다 | 이상하다 | 부정확 | 둔하다 | jumbled | wrong | find
        | mix
      SPEAK + 꼬이다 | 더듬다 | 어둔 | 술 취한 사람/것/듯 | jumbled | mixed up | gibberish
      말 | 발음 | speech + 이상하다 | bad | odd | strange | slow`,
    hints: "발음, speech",
  },
  "facial-droop": {
    outranks: `구안와사, 와사풍, palsy
      FACE | MOUTH | LIP | smile + DROOP | 마비 | paralyzed | paralysed | paralysis
      FACE + ONE_SIDE | LEFT_OR_RIGHT + MOVE & NOT`,
    means: `FACE + MOVE & NOT
      FACE + WEAK
      EYE + 안 감기다 | wont/cant close
      MOUTH + 물 새다/흐르다
      smile | 웃다 + ONE_SIDE`,
    suggests: `FACE + NUMB
      EYELID + DROOP`,
  },
  "numbness-tingling": {
    outranks: `손발 | 손끝 | 발끝 + NUMB | 찌릿찌릿
      LIMB & keep falling asleep | fall/fell asleep`,
    means: `신경통, 말초신경, 마취한 것/듯, NUMB, neuropathy, paresthesia, nerve pain/damage
      LIMB | FACE | LIP + NUMB
      HAND | FOOT + 찌릿찌릿
      LIMB + 전기 오다/통하다/흐르다 | buzz | electric | asleep | dead
      손발 & 찌릿`,
    suggests: `마비, 찌릿, 전기 오다/통하다/흐르다, zap, nerve
      FOOT | HAND | SKIN + BURNING
      FEELING & NOT
      LIMB + fall/fell asleep`,
    hints: "FEELING",
  },
  tremor: {
    means: `수전증, 손떨림, 파킨슨, 체머리, 틱, tremor, parkinson, shakes, tic, fasciculation
      LIMB | EYE | EYELID | HEAD | LIP | FACE | MUSCLE | JAW | WHOLE_BODY + SHAKE
      눈 밑 | EYELID | EYE | FACE + 경련`,
    suggests: "SHAKE, jittery, jitters",
  },
  "memory-problem": {
    means: `건망증, 치매, 깜빡깜빡, 깜박깜박, 까먹다, 잊어버리다, 잊어먹다, 알츠하이머, 길 잃다, 같은 말/질문
      기억력, 했던 얘기/말, 생각 안 나다, 생각나다 않다
      forgetful, forgetfulness, forget, amnesia, dementia, alzheimer, memory, same question
      repeat himself/herself/myself, senior moment, mind go blank, lose track/train, absent minded/mindedness
      absentminded, scatterbrained
      REMEMBER & NOT | LOW | 가물가물
      OFTEN + 깜빡 | 깜박 | 잊다 | 잃어버리다 | misplace`,
    suggests: `깜빡, cognitive, fog, foggy
      집중 | 집중력 | concentrate | concentration & NOT | LOW
      잊다 | 잃어버리다 + ELDER`,
  },
  unresponsive: {
    outranks: `의식불명, 혼수, 무의식
      unconscious, unresponsive, coma, out cold, wont/not/cant/cannot/doesnt/isnt wake/rouse
      cant/cannot/couldnt get him/her/them to wake/respond
      의식 | 반응 | respond | response | responsive | conscious & NOT
      깨우다 | 흔들다 | 불러도 + 안/못 일어나다/깨다/깨어나다 | 일어나다/깨다/깨어나다 않다/못하다 | 대답 없다`,
    means: "정신 못 차리다",
    hints: "쓰러지다, 정신/의식 잃다, collapse, pass out",
  },
  anxiety: {
    outranks: "공황, 공황 발작/장애, panic, panic/anxiety attack",
    means: `불안, 초조, 조마조마, 안절부절, 과호흡, 강박, 노이로제, 공포감, 불안감, 공포증, 마음 불편/졸이다
      신경 곤두서다, 화병, 홧병, 트라우마, 쫓기는, 좌불안석, 전전긍긍
      anxiety, anxious, nervous, nervousness, panicky, agitated, agitation, restless, restlessness, on edge
      dread, doom, hyperventilate, jittery, overthink, racing thought/mind, mind race, phobia, nerves
      keyed up, wound up, ptsd, ocd, cant/cannot relax/calm
      feel/always/constantly scared/afraid/frightened/terrified/worried, wont/cant switch off, butterflies
      something bad/terrible/awful + happen
      죽을 것/거 + 공포 | 두렵다 | 무섭다
      긴장 | 걱정 + SHAKE | 너무 | 많이 | 심하다 | 항상
      걱정 + 떠나지 | 꼬리
      worry + PERSISTS | everything | constantly | all the time | much | knot | sick with`,
    suggests: `긴장, 스트레스, 두렵다, 공포, 예민, 걱정 많다, 불안해서, 불안하네, 불안한 마음에
      stress, worrying, fear, tense, overwhelmed, irritable, irritability, freak out, uneasy, edgy, jumpy
      stress me out
      걱정 | 걱정 되다 + 사소한 | 항상 | 온갖 | 쓸데`,
    hints: `걱정, 무섭다, 겁 나다, 두근, 우울, 걱정 되다, 걱정이에요, 걱정입니다
      worry, scared, afraid, palpitation, depression, depressed`,
  },
  "low-mood": {
    means: `우울, 무기력, 울적, 슬프다, 공허, 허무, 절망, 번아웃, 조울, 아무것도 하기 싫다
      기분 가라앉다/처지다/다운, 눈물만, 만사 귀찮다, 사는 게, 쓸모 없다, 의미 없다, 자존감, 죄책감, 자책
      비참, 서럽다, 침울, 허전, 상실감, 무가치, 살맛, 마음 아프다/힘들다/무겁다/괴롭다, 기분 안 좋다, 멘탈
      기분 바닥/꿀꿀/다운/저조/우중충
      depressed, depression, depressive, sad, sadness, hopeless, hopelessness, worthless, miserable, despair
      apathy, apathetic, anhedonia, tearful, weepy, unmotivated, moody, moodiness, mood
      feel/felt down/low/empty/blue, crying spell, misery, been/am/im/i/so down/low, like failure/burden
      hate myself/life, heartbroken, heartbreak, broken heart, grief, grieving, gloomy, no point, pointless
      dont care about, emotional/emotionally pain/numb/hurt/flat, low spirits, down in dumps, cry easily
      cry all time, dont/cant see point, cant be bothered, burst into tears, in tears, numb/dead/empty inside
      teary
      의욕 | 흥미 | 재미 | 낙이 | 희망 | 즐겁다 & NOT | LOW
      motivation | interest | enjoy | joy | pleasure | emotion & NOT
      매일 | 맨날 | 혼자 | 이유 없다 & 울다 | 울어 | 눈물`,
    suggests: `외롭다, 눈물, 감정 기복, 짜증, 울고 싶다, 괴롭다, 화 나다, 감정, 울컥, 사람 만나다 기 싫다
      cry, lonely, emotional, unhappy, irritable, irritability, anger, angry, useless, guilty, withdrawn
      temper, rage, cranky, grumpy`,
    hints: "불안, anxiety",
  },
  insomnia: {
    means: `불면, 불면증, 뒤척이다, 뜬눈, 잠 설치다, 밤 새우다, 말똥말똥, 선잠, 잠귀, 수면장애, 밤낮 바뀌다, 날밤
      꼴딱, 잠 못 들다/이루다, 잠 달아나다/얕다, 입면, 자다 깨다, 멜라토닌, 수면유도제
      insomnia, sleepless, sleeplessness, toss and turn, wide/lie/lying/lay/stay/keep/kept awake, up night
      hour of sleep, hour sleep, restless/bad/rough night, restless sleep, wakefulness, wakeful, early waking
      stare at ceiling, count sheep, up all night, up until/till 1~6, melatonin, ambien
      SLEEP & NOT | disturbed | disturbance | broken | interrupted | restless | little | deprivation
      WAKE & OFTEN
      NIGHT + 깨요 | 깨서 | 깹니다 | 깨고 | awake
      금방 | 일찍 | early & WAKE
      잠들다 | get/getting to sleep | fall asleep + 걸리다 | take | hours | forever | ages
      WAKE + every night | middle of night | 1~5 am
      SLEEP + 이루다 | decent | wink + NOT
      새벽 + 눈 떠지다 | 일어나게`,
    suggests: `악몽, 가위 눌리다, nightmare, dream
      NIGHT + WAKE
      잠 | sleep + NOT`,
    hints: "수면제, 잠, 수면, sleep, SLEEP",
  },
  "self-harm-thoughts": {
    outranks: `자살, 자해, 죽고/사라지고/없어지고/끝내고/뛰어내리고/죽어버리고 싶다, 살기 싫다, 살고 싶다 않다, 극단적
      유서, 손목 긋다, 살 이유 없다, 목숨, 죽는 게 낫다, 죽을 생각, 사는 의미 없다, 왜 사는지, 죽었으면
      안 깨어났으면
      suicide, suicidal, self harm, kill/harm/cutting/hurting myself/himself/herself, want/wanna to die
      wanna die, end life/all, better off dead/without, wish i dead, thought of death/dying
      dont want to live/exist, dont want to be here/alive, no reason/point to/in live, not worth living
      tired of living/life
      cut myself/himself/herself | hurt myself + want | wanna | urge | purpose | deliberately | again | think
      dont/cant see point | no point + live | life | going on | alive
      wish | hope | want + never/not/wouldnt/didnt wake | never born | disappear | wasnt here/alive`,
    suggests: "cut myself/himself/herself, hurt myself",
  },
  hallucinations: {
    outranks: `환청, 환각, 환시, 망상, 헛것, 헛게, 조현, 도청, 감시, 미행
      hallucinate, hallucination, delusion, delusional, paranoid, paranoia, psychosis, psychotic
      hear/heard/see/saw voices/things, arent/isnt/not there/real`,
    means: `voices
      아무도 없다 | 귀신 | 없는 사람/게/것/소리 + HEAR | SEE
      SOMEONE + 욕하다 | spying | watching me | following me | spy | plotting | out to get
        | poisoning him/her/me
      방 | 집 | 천장 | 벽 + 모르는 사람 | 누가 | INSECT + 있다고 | 보인다고`,
  },
  "assault-or-abuse": {
    outranks: `폭행, 폭력, 학대, 성폭행, 성추행, 강간, 구타, 강제로, 목 조르다/졸리다
      assault, abuse, abusive, rape, molest, violence, violent, mugged, strangle, beat/beaten up/me, grope
      forced me, drink spiked
      SOMEONE + 때리다 | 맞았 | 맞아서 | 맞고 | 밀치다 | 협박
        | hit/punch/slap/kick/choke/hurt/attack/threaten/push me | shove/grab/threw/beat/drag/smack/touch me`,
    suggests: "때리다, 싸우다, 괴롭힘, attacked, fight, bullied",
  },
};
