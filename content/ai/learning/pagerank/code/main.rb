# PageRank: wyznacza rangi stron metodą potęgową.
# Wejście: n, m, współczynnik tłumienia d < 1, a potem m linków u v.
# Wyjście: rangi kolejnych stron w jednym wierszu.

TOLERANCE = 1e-10

def page_rank(n, links, damping)
  out_degrees = links.map(&:first).tally
  dangling_pages = (0...n).reject { |page| out_degrees.key?(page) }
  ranks = Array.new(n, 1.0 / n)
  loop do
    # Strony bez linków dzielą swoją rangę między wszystkie strony.
    dangling_rank = dangling_pages.sum { |page| ranks[page] }
    next_ranks = Array.new(n, (1.0 - damping + damping * dangling_rank) / n)
    links.each do |source, target|
      next_ranks[target] += damping * ranks[source] / out_degrees[source]
    end
    change = (0...n).sum { |page| (next_ranks[page] - ranks[page]).abs }
    # Zmiana maleje geometrycznie, więc dla d < 1 pętla się skończy.
    return next_ranks if change < TOLERANCE

    ranks = next_ranks
  end
end

def main
  n, _m, damping, *ends = $stdin.read.split
  links = ends.map(&:to_i).each_slice(2).to_a
  ranks = page_rank(n.to_i, links, damping.to_f)
  puts ranks.map { |rank| format('%.6f', rank) }.join(' ')
end

main if __FILE__ == $PROGRAM_NAME
