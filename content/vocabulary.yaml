# Real words that the Polish dictionary lacks, for the spelling check. A word
# that only one article needs goes into that article's `words` instead.
#
# A group stands for every prefix + stem + ending. `-` is the empty affix.

# Adjectives
- prefixes: '- nie'
  stems: >-
    acykliczn addytywn adaptacyjn afiniczn alternując antysymetryczn
    aproksymacyjn asocjacyjn asymptotyczn barycentryczn bąbelkow
    bezkolizyjn
    bezkontekstow bezkwadratow bezprefiksow bezstanow bezstratn bijektywn
    bitoniczn bitow centroidow cyklotomiczn deterministyczn diofantyczn
    digraficzn dwudzieln dwukolorowaln dwuliniow dwumianow dwuspójn edycyjn
    ekstrapolacyjn entropijn euklidesow faktoradyczn fraktaln grafow
    gradientow grzebieniow heksadecymaln heurystyczn homofoniczn homomorficzn
    idempotentn indeksow inkrementacyjn interpolacyjn introspektywn
    inwolucyjn iteracyjn izomorficzn jednomodaln kolorowaln kongruencyjn kopcow
    kryptoanalityczn kubełkow kwadraturow leksykograficzn logarytmiczn
    macierzow medianow minimaksow modularn monoalfabetyczn multiplikatywn
    nawiasow nieterminaln obliczaln odwracaln okienkow ortonormaln osiągaln
    palindromiczn permutacyjn pierwiastkow planarn podkwadratow podliniow
    podstawieniow podwykładnicz polialfabetyczn polilogarytmiczn ponadliniow
    nadliniow postfiksow postkwantow prefiksow infiksow przedziałow
    przestawieniow przesiewow pseudolosow pseudopierwsz pseudowielomianow
    redukowaln rekurencyjn residualn rezydualn rezerwuarow rozstrzygaln
    półrozstrzygaln różnowartościow samopodobn samoorganizując samorównoważąc
    samosynchronizując samoodwrotn samoprzecinając separowaln sigmoidaln
    silniow spełnialn splotow stałoprzecinkow stałopozycyjn subnormaln
    suboptymaln sufiksow superliniow sympleksow trójdiagonaln trójprzekątniow
    ternarn transpozycyjn trójkow czwórkow unarn unimodaln unimodularn
    weryfikowaln wielomianow wierzchołkow współliniow współokręgow
    wywłaszczając zamortyzowan zdegenerowan zdenormalizowan zmiennoprzecinkow
    całkowitoliczbow zerojedynkow wskaźnikow tablicow listow kolejkow stosow
    krawędziow ścieżkow pikselow bajtow lewicow wypukł skierowan
  endings: &adjective y a e ego ej emu ą ym ych ymi

# Adjectives with a count
- prefixes: >-
    jedno dwu trzy trój cztero pięcio sześcio siedmio ośmio dziewięcio
    dziesięcio jedenasto dwunasto trzynasto czternasto piętnasto szesnasto
    siedemnasto osiemnasto dziewiętnasto dwudziesto trzydziesto stu tysiąc
    kilkunasto kilkudziesięcio kilkuset
    kilku wielo
  stems: >-
    argumentow bajtow bitow cyfrow elementow kolumnow krawędziow krokow literow
    pikselow poziomow przebiegow punktow stanow taśmow wątkow węzłow wierszow
    wierzchołkow wymiarow znakow źródłow
  endings: *adjective

- prefixes: '- nie pół'
  stems: >-
    bayesowsk boolowsk eulerowsk gaussowsk hamiltonowsk fourierowsk markowsk
    manhattańsk kartezjańsk pitagorejsk newtonowsk brownowsk
  endings: i a ie iego iej iemu ą im ich imi

# Verbs, with their participles and gerunds
- stems: &verbs >-
    alok zaalok realok dealok hasz zahasz przehasz relaks zrelaks inkrement
    dekrement iter indeks zaindeks poindeks przeindeks pars spars tokeniz
    serializ deserializ kwantyz skwantyz kwant skwant rasteryz triangul
    striangul interpol ekstrapol aproksym normaliz znormaliz renormaliz
    randomiz permut spermut transpon propag rozpropag konkaten skonkaten
    dekompres zdekompres dekod zdekod odkod deszyfr inicjaliz zainicjaliz
    przekolor przenumer przeskal próbk prog binaryz dyskretyz faktoryz
    lineariz minimaliz maksymaliz nawias ponawias kopc kolejk zakolejk
    zamortyz zbufor debug render mask zamask wymask rot zrzut
  endings: >-
    ować uję ujesz uje ujemy ują uj ujmy ując ował owała owało owały owaliśmy
    owano owałby owałaby owałoby
- prefixes: '- nie'
  stems: *verbs
  endings: >-
    owanie owania owaniu owaniem owań owaniach owaniami owany owana owane
    owanego owanej owanemu owaną owanym owanych owanymi ujący ująca ujące
    ującego ującej ującemu ującą ującym ujących ującymi

# Masculine nouns
- stems: >-
    bigram trigram digram szyfrogram pangram digraf multigraf podgraf nadgraf
    hipergraf podproblem podprogram token perceptron sufiks prefiks infiks
    minimaks sympleks splajn treap leksem izomorfizm automorfizm homomorfizm
    niedeterminizm laplasjan jakobian hesjan epsilon chromosom elitaryzm
  endings: '- u a owi em ie y ów om ami ach'
- stems: >-
    quicksor heapsor introsor timsor mergesor quickselec introselec okte sekste
    oktan kwadran offse
  endings: t tu ta towi tem cie ty tów tom tami tach
- stems: centroi monoi matroi pseudoko medoi
  endings: d du dowi dem dzie dy dów dom dami dach
- stems: >-
    alokato iterato komparato kode dekode enkode parse lekse tokenizato
    klasyfikato estymato dekompreso solwe solve kwantyzato akumulato
  endings: r ra rowi rem rze ry rów rom rami rach
- stems: hasz nieterminal podcykl
  endings: '- a u owi em e y i ów om ami ach'
- stems: podprzedzia
  endings: ł łu łowi łem le ły łów łom łami łach
- stems: nadciąg podciąg podblok dithering aliasing antyaliasing
  endings: '- u owi iem i ów om ami ach'
- stems: drzew
  endings: iec ca cowi cem cu ce ców com cami cach
- stems: podprostokąt podtrójkąt podkwadrat podfragment
  endings: '- a u owi em y ów om ami ach'

# Feminine nouns
- stems: >-
    bisekcj bijekcj iniekcj suriekcj surjekcj binaryzacj chrominancj luminancj
    dealokacj realokacj dekrementacj inkrementacj dekompresj dekompozycj
    deserializacj serializacj dyskretyzacj faktoryzacj inicjalizacj inwolucj
    konkatenacj kongruencj kwantyzacj memoizacj randomizacj rasteryzacj
    regularyzacj relaksacj renormalizacj tokenizacj triangulacj delecj insercj
    linearyzacj
  endings: a i ę ą e om ami ach
- prefixes: '- nie'
  stems: >-
    acykliczno bezkwadratowo bitoniczno dwudzielno dwuspójno izomorficzno
    kolorowalno monotoniczno multiplikatywno obliczalno optymalno osiągalno
    palindromiczno pierwszo planarno prefiksowo pseudolosowo redukowalno
    rozstrzygalno różnowartościowo separowalno spełnialno unimodalno
    współliniowo idempotentno ujemno
  endings: ść ści ścią ściom ściami ściach
- stems: podtablic
  endings: '- a y ę ą e om ami ach'
- stems: podmacierz
  endings: '- y ą e om ami ach'
- stems: podli
  endings: sta sty ście stę stą st stom stami stach
- stems: podstruktu kwadratu
  endings: ra ry rze rę rą r rom rami rach
- stems: transforma
  endings: ta ty cie tę tą t tom tami tach
- stems: sigmoi kardioi centroi
  endings: da dy dzie dę dą d dom dami dach
- stems: kryptoanaliz bitmap hiperpłaszczyzn półpłaszczyzn mantys podgrup
  endings: '- a y ie ę ą om ami ach'
- stems: podścież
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
    podwyraże podzada podzapyta podwywoła spamiętywa odśmieca przeucze
    niedoucze niedopełnie zakleszcze
  endings: nie nia niu niem ń niom niami niach
- stems: samoprzecię
  endings: cie cia ciu ciem ć ciom ciami ciach

# Surnames
- stems: >-
    Ackermann Adelson Adleman Adler Andrew Bachmann Barnsley Batcher Bayer Bayes
    Bell Bellman Bentley Bernstein Bézier Bézout Binet Bloom Blum Brent
    Bresenham Bron Brown Burrows Cantor Carmichael Catalan Chan Chebyshev Church
    Cohen Collatz Cook Cormen Cramer Crout Czebyszew Daemen Damgård Dantzig
    Davis Dekker Dilworth Dinic Dinitz Dirac Dirichlet Douglas Durstenfeld Duval
    Edmonds Elias Eratostenes Euler Feistel Fenwick Fermat Fischer
    Fisher Flajolet Fletcher Floyd Ford Fourier Fredman Frobenius Fulkerson
    Garner Gauss Goldbach Golomb Graham Hall Hamilton Held Heron Hierholzer
    Hibbard Hilbert Hopcroft Horner Horspool Huffman Jarvis Johnson Jordan Kahan
    Kahn Karp Kerbosch Kerckhoffs Kernighan Knuth Kraft Kruskal Kuhn Lamport
    Landis Lehmer Lempel Levenshtein Levin Lloyd Logemann Loveland Lucas Luhn
    Lyndon Manacher Manber Mandelbrot Markow Meeus Miller
    Möbius Morgan Morris Munkres Musser Myers Needleman Neumann Newton Pascal
    Pell Peters Peterson Peucker Playfair Pollard Pratt Prim Prüfer Pugh Rabin
    Ramer Raphson Rijmen Rivest Rosenblatt Russell Seidel Shamir Shanks Shannon
    Shell Simpson Sleator Smith Sobel Stein Steiner Stoer Strassen
    Sutherland Tarjan Taylor Thompson Toom Ukkonen Ulam Vernam Vitter Wagner
    Warnsdorff Warshall Waterman Welch Welzl Wheeler Williams Wilson
    Wirth Wunsch Yates Zeckendorf Zeller Ziv Hellman Koch Kirchhoff Ottmann
    Coffman Boltzmann Bowyer Watson Welsh Powell Prewitt Quinlan Brin
    Pearson Poisson Mertens Markov Nilsson Hart Raphael Maclaurin
    Cotes Lovász Gödel Erdős Wallis Wilkinson
  endings: '- a owi em ie u'
- stems: >-
    Corasick Hamming Hirschberg Jarník König Kőnig Pick Romberg Sedgewick
    Steinberg Stirling Turing Goldberg
  endings: '- a owi iem u'
- stems: >-
    Boole Cocke Doolittle Gale Hermite Hoare Kadane Kleene Lagrange Laplace Legendre
    Merkle Mersenne Moore Morse Ore Page Rice Sprague Vandermonde Vigenère
    Wheatstone Berge Fortune
  endings: "- 'a 'owi 'em"
- stems: Boyer Cayley Conway Cooley Delaunay Gray Tukey Woronoj Farey
  endings: '- a owi em u'
- stems: Bélády Belady Cauchy Fleury Grundy Hardy Montgomery Canny Tony
  endings: "- 'ego 'emu m"
- stems: >-
    Bernoulli Diffie Fibonacci Jacobi Kasai Kasiski
    Minkowski Runge Viterbi Voronoi Wielski Choleski
  endings: '- ego emu m'
- stems: Dijkst Ciu
  endings: ra ry rze rę rą
- stems: Borův
  endings: ka ki ce kę ką
- stems: Karacub Karatsub Kutt
  endings: a y ę ą
- stems: >-
    Aho Casteljau Damerau Fano Galois Kasami Kosaraju Lomuto Matsumoto Mo
    Nishimura Otsu Pisano Seidla Sobla Zipf Zipfa Lamé Lamégo Lomuta Edsger
    Edsgera

# Adverbs, parts of compounds, and names that do not inflect
- stems: >-
    asymptotycznie leksykograficznie topologicznie rekurencyjnie iteracyjnie
    indukcyjnie logarytmicznie wielomianowo kwadratowo bitowo bajtowo dwójkowo
    szesnastkowo ósemkowo unarnie modularnie pseudolosowo heurystycznie
    deterministycznie niedeterministycznie niemalejąco nierosnąco bezstratnie
    krawędziowo wierzchołkowo pamięciowo obliczeniowo bąbelkowo
    kubełkowo pozycyjnie macierzowo prefikso modulo log div mod xor and not max
    min sin cos exp abs null nonce splay trie rho preorder inorder postorder
    zig zag twister unicode von int long double float true false
- stems: Python Soundex
  endings: '- a u owi em ie'
- stems: >-
    Java Javy Javie Javę Javą Ruby Ruby'ego Rubym Visual Basic Basica Basicu
    Linux Linuksa Linuksie Git Gita Gicie
