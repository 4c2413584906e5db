/** What is felt or seen, wherever on the body. */
export const SENSATIONS = {
  PAIN: `아프다, 아푸다, 아포, 아팡, 아픔, 아야, 통증, 통중, 동통, 쑤시다, 욱신, 욱씬, 지끈, 찌끈, 콕콕, 쿡쿡
    찌르다, 결리다, 뻐근, 시큰, 시리다, 시렵다, 아리다, 우리하다, 땡기다, 당기다, 쥐어짜다, 뒤틀리다, 끊어지다
    끊어질, 찢어질, 찢어지는, 빠질 것/듯/거, 빠개지다, 뽀개지다, 쪼개지다, 얼얼, 뜨끔, 배기다, 고통, 앓다, 저리저리
    애리다, 아파하다, 우릿, 찌뿌듯, 쎄하다, 쌔하다, 알싸, 저며, 후벼, 에이는, 찌릿, 찌르르, 뻐개지다, 뽀사지다
    뻗치다, 송곳으로, 바늘로, 도려내다, 아려, 뻐근하다, 절리다, 찌릿찌릿, 전기 오다/통하다/흐르다, 욱신욱신, 찝히다
    집히다, 콕, 찌릿하다, 쓰벅, 욱씬거리다, 뻐근함, 움켜쥐다, 부여잡다, 압통, 찢기는, 저미다, 빠질 것/듯/거 같다
    pain, painful, hurt, ache, achy, achey, achiness, sore, soreness, tender, tenderness, throb, stabbing, shooting
    twinge, agony, agonizing, excruciating, killing, kills, sharp, gnawing, act/play up, zing, screaming in
    doubled over, pang, murder, niggle, hert, smarting, needle in, knife in, pian, without pain/hurting, pinch
    sensitive to touch, tweaky, clutch, crippling, piercing pain, searing, grumbling, ouch, owie`,
  UNWELL: `불편, 이상하다, 안 좋다, 좋지 않다, 거북, 불쾌, 문제, 고장, 말썽, 나가다, 무리, 나빠지다
    이상 있다/생기다, 질환, 시원찮다, 예전 같다 않다
    discomfort, uncomfortable, weird, strange, funny, odd, bad, wrong, bother, problem, issue, trouble, upset
    distress, worse, dodgy, messed up, not right, feel off`,
  BURNING: `따갑다, 따끔, 쓰리다, 쓰라리다, 화끈, 후끈, 타는, 타들어가다, 작열감, 찌릿, 싸하다
    burn, burning, sting, stinging, on fire, raw, irritated, irritation, razor blade`,
  TIGHT: `답답, 갑갑, 조이다, 쪼이다, 조여, 죄다, 짓누르다, 누르는, 눌리다, 압박, 묵직, 무겁다, 뻑적지근
    tight, tightness, tighten, pressure, squeeze, crushing, heavy, heaviness, elephant, vice, vise`,
  STIFF: `뻣뻣, 뻗뻗, 굳다, 뭉치다, 경직, 강직, 담, 담 걸리다/오다/들다/결리다
    안 돌아가다/올라가다/펴지다/구부러지다/굽혀지다
    stiff, stiffness, locked, lock/seize up, knot, crick, rigid, frozen`,
  CRAMP: "쥐, 경련, 뭉치다, 꼬이다, 뒤틀리다, 오그라들다, 오그라지다, cramp, crampy, spasm, knot, knot up",
  SWOLLEN: `붓다, 부기, 붓기, 부종, 퉁퉁, 땡땡, 띵띵, 탱탱, 부풀다, 푸석, 주먹만
    swollen, swell, puffy, puffiness, puff up, edema, oedema, balloon, enlarged, huge, size of, twice size
    double size, fat and tight`,
  INFLAMED: "염증, 감염, 덧나다, 부르트다, inflamed, inflammation, infected, infection",
  LUMP: `혹, 멍울, 몽우리, 몽울, 덩어리, 응어리, 결절, 볼록, 불룩, 튀어나오다, 만져지다, 잡히다, 동그란 게
    딱딱한 게, 콩알, 알갱이, 뽈록, 봉긋
    lump, bump, bulge, mass, nodule, growth, stick/pop/poke out, pea sized`,
  RED: `빨갛다, 빨개지다, 뻘겋다, 벌겋다, 발갛다, 시뻘겋다, 새빨갛다, 붉다, 불그스름, 발적, 홍조, 선홍, 분홍
    red, redness, reddish, pink, flush`,
  YELLOW: "노랗다, 누렇다, 노래지다, 누래지다, 노리끼리, 누리끼리, 샛노랗다, yellow, yellowish, orange",
  BLACK: `검다, 까맣다, 새까맣다, 시커멓다, 검정, 짜장, 자장면, 흑색, 커피색, 콜라색, 커피 찌꺼기
    black, tar, tarry, maroon, coffee ground, cola, dark brown, grainy`,
  HOT: `뜨겁다, 뜨끈, 뜨뜻, 열감, 불덩이, 후끈, 펄펄, 절절 끓다
    hot, warm, heat, boiling, roasting, scorching, baking hot, like furnace/radiator/oven`,
  ITCH: `가렵다, 가려움, 간지럽다, 근지럽다, 간질간질, 간질거리다, 근질, 개럽다, 소양, 긁다
    itch, itchy, itchiness, scratching`,
  NUMB: `저리다, 저릿, 절이다, 쩌릿, 무감각, 먹먹, 남의 살, 감각 없다/둔하다/무디다/이상/떨어지다/둔해지다, 무디다
    무뎌지다, 내 살 아니다, 내 살/발/손/다리/팔 같다 않다, 내 발/손/다리/팔 아니다, 쩌리다, 저림, 감각 안 느껴지다
    아무 느낌 없다, 둔한 느낌
    numb, numbness, tingle, tingly, pins and/n needles, pins needles, prickle, prickly
    no/lost/lose feeling/sensation in, loss of feeling/sensation, cant/cannot feel, no feeling/sensation
    dead arm/leg, dont feel my`,
  WEAK: `힘/맥 없다/빠지다/풀리다, 힘 안 들어가다, 힘 못 주다/쓰다, 마비, 근력, 무력, 말 안 듣다, 끌리다
    힘 약해지다/떨어지다
    weak, weakness, paralyzed, paralysed, paralysis, no/lost strength, loss of strength, went/gone dead/limp, drag
    like jelly, rubbery`,
  SHAKE: `떨리다, 떨어요, 떨고, 떠는, 떱니다, 덜덜, 부들부들, 바들바들, 파르르, 후들, 씰룩, 실룩, 움찔, 흔들리다
    떨림
    shake, shaky, shakey, shakiness, tremble, twitch, quiver, jerk, vibrate`,
  DROOP: `처지다, 쳐지다, 돌아가다, 비뚤다, 삐뚤다, 비뚤어지다, 삐뚤어지다, 일그러지다, 비대칭, 내려앉다
    한쪽 쏠리다, 안 올라가다
    droop, droopy, sag, lopsided, crooked, uneven, dropped, pull to one side, has fallen`,
  SPOTS: `발진, 반점, 오돌토돌, 오톨도톨, 우둘투둘, 울긋불긋, 좁쌀, 두드러기 같은, 뭐 나다/올라오다, 돌기
    빨간/붉은 점, 뾰록, 도돌도돌, 우툴두툴, 얼룩덜룩, 홍반, 구진, 닭살처럼
    rash, spots, bumps, blotch, blotchy, patch, dots, splotch, speckle, rush all/on, bumpy, eruption, petechiae
    pinprick, mark`,
  BLISTER: "물집, 수포, blister, watery/water/fluid bubble, fluid filled",
  ULCER: "헐다, 궤양, 패이다, 파이다, ulcer, sores, a sore on/in/inside, lesion",
  DRY: "건조, 마르다, 뻑뻑, 메마르다, 바짝, 바싹, dry, dryness, gritty, parched",
  BLOCKED: "막히다, 맥히다, 맹맹, blocked, clogged, plugged, stuffy, stuffed, congested, congestion, bunged",
  BLURRY: `흐리다, 흐릿, 뿌옇다, 침침, 희미, 겹치다, 번지다, 가물가물, 어른거리다, 둘로, 두 개로, 찌그러지다, 휘어
    뿌얘, 안개, 아른거리다, 퍼져
    blur, blurry, blurriness, fuzzy, hazy, cloudy, double, distorted, wavy, focus, halo, unclear, not clear`,
  NOISE: "소리, 삐, 삐이, 윙, 윙윙, 웅웅, 매미, 울리다, noise, sound, ring, buzz, hiss, hum, whoosh, roar",
  CLICK: "딱딱 소리, 뚝, 뚝뚝, 우두둑, 삐걱, 딸깍, 소리, click, pop, grind, creak, give/gave way/out, buckle",
  POUNDING: `두근, 벌렁, 쿵쾅, 쿵쿵, 콩닥, 벌떡, 덜컹, 철렁, 뛰다, 빠르다, 빨리, 불규칙, 건너뛰다, 쿵덕, 팔딱, 펄떡
    빨라지다, 부르르
    race, pound, flutter, thump, skip, hammer, beat, fast, rapid, irregular, flip, erratic, quick, pump, gallop
    stop and start, thud`,
  HIGH: `높다, 오르다, 올라가다, 치솟다, 상승, 넘다, 안 떨어지다/내려가다/잡히다
    high, higher, elevated, raised, spike, soar, increase, through roof, skyrocket, went/shot/way up`,
  LOW: "낮다, 떨어지다, 내려가다, low, drop, crash, plummet",
  OFTEN: `자주, 잦다, 수시로, 자꾸, 들락, 여러 번, 몇 번씩, 시간마다, 분마다, 열 번, 5~30 번/회, 들락날락
    시간/분 한 번, 번씩
    often, frequent, frequently, frequency, constantly, all the time, every hour/few/half, every 1~60, a lot
    excessive, keep, increased, 5~30/many/ten times, two/three/four/five/six/several/multiple times, more than usual`,
  LESS: `줄다, 줄어들다, 감소, 약하다, 뜸하다, 덜, 조용, 적다
    less, fewer, reduced, decreased, slowed, quiet, stopped`,
  SUDDEN: "갑자기, 갑작스럽다, 순간, suddenly, sudden",
};
