# Real words that the Polish dictionary lacks, for the spelling check. A word
# that only one article needs goes into that article's `words` instead.
#
# A group stands for every prefix + stem + ending. `-` is the empty affix.

# Adjectives
- prefixes: '- nie'
  stems: >-
    acykliczn adaptacyjn addytywn afiniczn alternując antysymetryczn
    aproksymacyjn asocjacyjn asymptotyczn bajtow barycentryczn bąbelkow
    bezkolizyjn bezkontekstow bezkwadratow bezprefiksow bezstanow bezstratn
    bijektywn bitoniczn bitow całkowitoliczbow centroidow cosinusow cyklotomiczn
    czwórkow deterministyczn digraficzn diofantyczn dolnotrójkątn dwudzieln
    dwukolorowaln dwuliniow dwumianow dwuspójn edycyjn ekstrapolacyjn entropijn
    euklidesow faktoradyczn fraktaln górnotrójkątn gradientow grafow grzebieniow
    heksadecymaln heurystyczn homofoniczn homomorficzn idempotentn indeksow
    infiksow inicjalizacyjn inkrementacyjn interpolacyjn introspektywn
    inwolucyjn iteracyjn izomorficzn jednomodaln kolejkow kolorowaln
    kongruencyjn kopcow kosinusow krawędziow kryptoanalityczn kubełkow
    kwadraturow leksykograficzn lewicow listow logarytmiczn macierzow medianow
    minimaksow modularn monoalfabetyczn multiplikatywn nadliniow nawiasow
    nieterminaln obliczaln odwracaln okienkow ortonormaln osiągaln palindromiczn
    permutacyjn pierwiastkow pikselow planarn podkwadratow podliniow
    podstawieniow podwykładnicz polialfabetyczn polilogarytmiczn ponadliniow
    porównaniow postfiksow postkwantow półrozstrzygaln prefiksow przedziałow
    przesiewow przestawieniow pseudolosow pseudopierwsz pseudowielomianow
    redukowaln rekurencyjn residualn rezerwuarow rezydualn rozstrzygaln
    równoodległ równoprawdopodobn różnowartościow rundow samoodwrotn
    samoorganizując samopodobn samoprzecinając samorównoważąc samosynchronizując
    separowaln sigmoidaln silniow spełnialn splotow stałopozycyjn
    stałoprzecinkow stosow subnormaln suboptymaln sufiksow superliniow
    sympleksow sznurowadłow ścieżkow tablicow ternarn transpozycyjn
    trójdiagonaln trójkow trójprzekątniow unarn unimodaln unimodularn
    weryfikowaln wewnątrzklasow wielomianow wierzchołkow wskaźnikow współliniow
    współokręgow wywłaszczając wywłaszczeniow zamortyzowan zdegenerowan
    zdenormalizowan zerojedynkow zmiennoprzecinkow
  endings: &adjective y a e ego ej emu ą ym ych ymi

# Adjectives with a count
- prefixes: >-
    jedno dwu trzy trój cztero pięcio sześcio siedmio ośmio dziewięcio
    dziesięcio jedenasto dwunasto trzynasto czternasto piętnasto szesnasto
    siedemnasto osiemnasto dziewiętnasto dwudziesto trzydziesto stu tysiąc
    milion kilkunasto kilkudziesięcio kilkuset kilku wielo
  stems: >-
    argumentow bajtow bitow cyfrow elementow kolumnow krawędziow krokow literow
    pikselow poziomow przebiegow punktow stanow taśmow wątkow węzłow wierszow
    wierzchołkow wskaźnikow wymiarow znakow źródłow
  endings: *adjective

- prefixes: '- nie pół'
  stems: >-
    bayesowsk boolowsk brownowsk eulerowsk fourierowsk gaussowsk hamiltonowsk
    kartezjańsk manhattańsk markowsk newtonowsk pitagorejsk
  endings: i a ie iego iej iemu ą im ich imi

# Verbs, with their participles and gerunds
- stems: &verbs >-
    alok aproksym binaryz dealok debug dekod dekompres dekrement deserializ
    deszyfr determiniz dyskretyz ekstrapol faktoryz hasz indeks inicjaliz
    inkrement interpol iter klastr kolejk konkaten kopc kwant kwantyz lineariz
    maksymaliz mask minimaliz nawias normaliz odkod pars permut podpróbk
    poindeks ponawias prog propag próbk przehasz przeindeks przekolor
    przekonwert przenumer przeskal randomiz rasteryz realok relaks render
    renormaliz rot rozpropag serializ skonkaten skwant skwantyz spars spermut
    stablic striangul tablic tokeniz transpon triangul wymask zaalok zahasz
    zaindeks zainicjaliz zakolejk zamask zamortyz zasymul zbufor zdekod
    zdekompres zdeterminiz znormaliz zrelaks zrzut
  endings: >-
    ować uję ujesz uje ujemy ują uj ujmy ując ował owała owało owały owaliśmy
    owano owałby owałaby owałoby
- prefixes: '- nie'
  stems: *verbs
  endings: >-
    owanie owania owaniu owaniem owań owaniach owaniami owany owana owane
    owanego owanej owanemu owaną owanym owanych owanymi ujący ująca ujące
    ującego ującej ującemu ującą ującym ujących ującymi

- stems: spamięt
  endings: ywać uje ujemy ują uj ując ywany ywana ywane ywanych
- stems: zrównolegl
  endings: ić i imy ony ona one ać a amy ają

# Masculine nouns
- stems: >-
    automorfizm bigram chromosom digraf digram elitaryzm epsilon hesjan
    hipergraf homomorfizm infiks izomorfizm jakobian laplasjan leksem minimaks
    multigraf muteks nadgraf niedeterminizm pangram perceptron podgraf
    podpalindrom podproblem podprogram prefiks przeciwobraz splajn sufiks
    sympleks szyfrogram token treap trigram
  endings: '- u a owi em ie y ów om ami ach'
- stems: >-
    bitse heapsor introselec introsor kibibaj kwadran mebibaj mergesor offse
    oktan okte quickselec quicksor reduk sekste timsor tocjen
  endings: t tu ta towi tem cie ty tów tom tami tach
- stems: centroi monoi matroi pseudoko medoi
  endings: d du dowi dem dzie dy dów dom dami dach
- stems: >-
    akumulato alokato dekode dekompreso enkode estymato hiperparamet iterato
    klasyfikato kode komparato kwantyzato lekse nimbe parse podobsza solve solwe
    tokenizato
  endings: r ra rowi rem rze ry rów rom rami rach
- stems: hasz nieterminal podcykl percentyl odśmiecacz
  endings: '- a u owi em e y i ów om ami ach'
- stems: podprzedzia
  endings: ł łu łowi łem le ły łów łom łami łach
- stems: nadciąg podciąg podblok podwynik dithering aliasing antyaliasing
  endings: '- u owi iem i ów om ami ach'
- stems: drzew
  endings: iec ca cowi cem cu ce ców com cami cach
- stems: podprostokąt podtrójkąt podkwadrat podfragment
  endings: '- a u owi em y ów om ami ach'

# Feminine nouns
- stems: >-
    bijekcj binaryzacj bisekcj chrominancj dealokacj dekompozycj dekompresj
    dekrementacj delecj desaturacj deserializacj determinizacj diagonalizacj
    dyskretyzacj faktoryzacj inicjalizacj iniekcj inkrementacj insercj inwolucj
    kongruencj konkatenacj kwantyzacj linearyzacj luminancj memoizacj
    randomizacj rasteryzacj realokacj regularyzacj relaksacj renormalizacj
    serializacj suriekcj surjekcj tokenizacj triangulacj
  endings: a i ę ą e om ami ach
- prefixes: '- nie'
  stems: >-
    acykliczno bezkwadratowo bitoniczno czterokrotno dwudzielno dwukrotno
    dwuspójno dziesięciokrotno idempotentno izomorficzno kolorowalno
    monotoniczno multiplikatywno obliczalno optymalno osiągalno palindromiczno
    pierwszo planarno prefiksowo pseudolosowo redukowalno rozstrzygalno
    różnowartościowo separowalno spełnialno trzykrotno ujemno unimodalno
    współliniowo
  endings: ść ści ścią ściom ściami ściach
- stems: podtablic podplansz
  endings: '- a y ę ą e om ami ach'
- stems: podmacierz
  endings: '- y ą e om ami ach'
- stems: podli
  endings: sta sty ście stę stą st stom stami stach
- stems: podstruktu kwadratu
  endings: ra ry rze rę rą r rom rami rach
- stems: transforma nieresz
  endings: ta ty cie tę tą t tom tami tach
- stems: sigmoi kardioi centroi
  endings: da dy dzie dę dą d dom dami dach
- stems: kryptoanaliz bitmap hiperpłaszczyzn półpłaszczyzn mantys podgrup
  endings: '- a y ie ę ą om ami ach'
- stems: podścież podmas
  endings: ka ki ce kę ką ek kom kami kach
- stems: metaheurysty
  endings: ka ki ce kę ką k kom kami kach
- stems: antyprzekątn przeciwprzekątn
  endings: a ej ą e ych ym ymi

# Neuter nouns
- stems: poddrzew samopodobieństw
  endings: '- o a u em ie om ami ach'
- stems: podsł nadsł
  endings: owo owa owu owem owie ów owom owami owach
- stems: multizbi wielozbi nadzbi
  endings: ór oru orowi orem orze ory orów orom orami orach
- stems: >-
    niedopełnie niedoucze odśmieca podrozwiąza podwyraże podwywoła podzada
    podzapyta przekorzenie przeucze spamiętywa zakleszcze zrównolegla
    zrównolegle
  endings: nie nia niu niem ń niom niami niach
- stems: superujś
  endings: cie cia ciu ciem
- stems: superźród
  endings: ło ła łu łem le
- stems: samoprzecię
  endings: cie cia ciu ciem ć ciom ciami ciach

# Surnames
- stems: >-
    Ackermann Adelson Adleman Adler Andrew Bachmann Barnsley Batcher Bayer Bayes
    Bell Bellman Bentley Bernstein Bézier Bézout Binet Bloom Blum Boltzmann
    Bowyer Brent Bresenham Brin Bron Brown Burrows Cantor Carmichael Catalan
    Chan Chebyshev Church Coffman Cohen Collatz Cook Cormen Cotes Cramer Crout
    Czebyszew Daemen Damgård Dantzig Davis Dekker Dilworth Dinic Dinitz Dirac
    Dirichlet Douglas Durstenfeld Duval Edmonds Elias Eratostenes Erdős Euler
    Feistel Fenwick Fermat Fischer Fisher Flajolet Fletcher Floyd Ford Fourier
    Fredman Frobenius Fulkerson Garner Gauss Goldbach Golomb Gödel Graham Hall
    Hamilton Hart Held Hellman Heron Hibbard Hierholzer Hilbert Hopcroft Horner
    Horspool Huffman Jarvis Johnson Jordan Kahan Kahn Kaprekar Karp Kerbosch
    Kerckhoffs Kernighan Kirchhoff Knuth Koch Kraft Kruskal Kuhn Lamport Landis
    Lehmer Lempel Levenshtein Levin Lloyd Logemann Lovász Loveland Lucas Luhn
    Lyndon Maclaurin Manacher Manber Mandelbrot Markov Markow Meeus Mertens
    Miller Morgan Morris Möbius Munkres Musser Myers Needleman Neumann Newton
    Nilsson Ottmann Pascal Pearson Pell Peters Peterson Peucker Playfair Poisson
    Pollard Powell Pratt Prewitt Prim Prüfer Pugh Quinlan Rabin Ramer Raphael
    Raphson Rijmen Rivest Rosenblatt Russell Seidel Shamir Shanks Shannon Shell
    Simpson Sleator Smith Sobel Stein Steiner Stoer Strassen Sutherland Tarjan
    Taylor Thompson Toom Ukkonen Ulam Vernam Vitter Wagner Wallis Warnsdorff
    Warshall Waterman Watson Welch Welsh Welzl Wheeler Wilkinson Williams Wilson
    Wirth Wunsch Yates Zeckendorf Zeller Ziv
  endings: '- a owi em ie u'
- stems: >-
    Corasick Goldberg Hamming Hirschberg Jarník König Kőnig Pick Romberg
    Sedgewick Steinberg Stirling Turing
  endings: '- a owi iem u'
- stems: >-
    Berge Blaise Boole Cocke Doolittle Fortune Gale Hermite Hoare Kadane Kleene
    Lagrange Laplace Legendre Merkle Mersenne Moore Morse Ore Page Rice Sprague
    Vandermonde Vigenère Wheatstone
  endings: "- 'a 'owi 'em"
- stems: Boyer Cayley Conway Cooley Delaunay Gray Tukey Woronoj Farey
  endings: '- a owi em u'
- stems: Bélády Belady Cauchy Fleury Grundy Hardy Montgomery Canny Tony
  endings: "- 'ego 'emu m"
- stems: >-
    Bernoulli Choleski Fibonacci Jacobi Kasai Kasiski Minkowski Viterbi Voronoi
    Wielski
  endings: '- ego emu m'
- stems: Diffie Runge
  endings: '- go mu m'
- stems: Dijkst Ciu
  endings: ra ry rze rę rą
- stems: Borův
  endings: ka ki ce kę ką
- stems: Karacub Karatsub Kutt
  endings: a y ę ą
- stems: >-
    Aho Casteljau Damerau Edsger Edsgera Fano Galois Kasami Kosaraju Lamé Lamégo
    Lomuta Lomuto Matsumoto Mo Nishimura Otsu Pisano Seidla Sobla Zipf Zipfa

# Adverbs, parts of compounds, and names that do not inflect
- stems: >-
    abs and asymptotycznie atomowo bajtowo bąbelkowo bezstratnie bitowo bitset
    cos deterministycznie div double dowodliwie dwójkowo exp false float
    heurystycznie indukcyjnie inorder int iteracyjnie krawędziowo kubełkowo
    kwadratowo leksykograficznie log logarytmicznie long macierzowo max min mod
    modularnie modulo negamax niedeterministycznie niemalejąco nierosnąco nonce
    not null obliczeniowo ósemkowo pamięciowo postorder pozycyjnie prefikso
    preorder przedziałowo przekątniowo przyrostowo pseudolosowo rekurencyjnie
    rho sin splay szesnastkowo topologicznie trie true twister unarnie unicode
    von wielomianowo wierzchołkowo xor zag zig zmiennoprzecinkowo
- stems: Python Soundex
  endings: '- a u owi em ie'
- stems: >-
    Basic Basica Basicu Gicie Git Gita Java Javą Javę Javie Javy Linuksa
    Linuksie Linux Ruby Ruby'ego Rubym Visual
