# Tablica sufiksowa (podwajanie) i tablica LCP (algorytm Kasaiego).
# Wejście: jeden wiersz małych liter od a do z.
# Wyjście: tablica sufiksowa, a w drugim wierszu tablica LCP.

ALPHABET_SIZE = 26

def build_suffix_array(text)
  n = text.length
  rank = text.bytes.map { |code| code - "a".ord + 1 }
  sa = sort_by_rank((0...n).to_a, rank)
  k = 1
  while k < n
    # Kolejność według drugich połówek; puste połówki idą pierwsze.
    order = ((n - k)...n).to_a + sa.filter_map { |i| i - k if i >= k }
    sa = sort_by_rank(order, rank)
    rank = combine_ranks(sa, rank, k)
    break if rank[sa.last] == n

    k *= 2
  end
  sa
end

# Stabilne sortowanie przez zliczanie.
def sort_by_rank(order, rank)
  counts = Array.new([order.size, ALPHABET_SIZE].max + 1, 0)
  rank.each { |r| counts[r] += 1 }
  (1...counts.size).each { |r| counts[r] += counts[r - 1] }
  sorted = Array.new(order.size)
  order.reverse_each do |i|
    counts[rank[i]] -= 1
    sorted[counts[rank[i]]] = i
  end
  sorted
end

# Z rang fragmentów długości k tworzy rangi fragmentów długości 2k.
def combine_ranks(sa, rank, k)
  second = rank.drop(k) + Array.new(k, 0)
  combined = Array.new(sa.size)
  previous = sa.first
  key_count = 1
  sa.each do |i|
    key_count += 1 if rank[i] != rank[previous] || second[i] != second[previous]
    combined[i] = key_count
    previous = i
  end
  combined
end

def build_lcp_array(text, sa)
  codes = text.bytes
  row = Array.new(sa.size)
  sa.each_with_index { |i, j| row[i] = j }
  lcp = Array.new(sa.size, 0)
  h = 0
  row.each_with_index do |j, i|
    next if j.zero?

    previous = sa[j - 1]
    # Za końcem krótszego sufiksu odczytamy `nil`, co zatrzyma pętlę.
    h += 1 while codes[i + h] == codes[previous + h]
    lcp[j] = h
    # Następny sufiks traci najwyżej jedną wspólną literę.
    h -= 1 if h.positive?
  end
  lcp
end

def main
  text = gets.to_s.strip
  sa = build_suffix_array(text)
  puts sa.join(" ")
  puts build_lcp_array(text, sa).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
