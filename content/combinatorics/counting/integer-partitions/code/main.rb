# Podziały liczby: zlicza i wypisuje rozkłady n na dodatnie składniki.
# Wejście: liczba n od 0 do 405.
# Wyjście: p(n), a dla n od 1 do 20 także podziały, po jednym w wierszu.

MAX_LISTED_N = 20

def count_partitions(n)
  ways = [1] + Array.new(n, 0)
  1.upto(n) do |part|
    # Sumy rosną, więc składnik part może wystąpić wiele razy.
    part.upto(n) { |total| ways[total] += ways[total - part] }
  end
  ways[n]
end

# Zamienia podział w następny. Dla samych jedynek zwraca fałsz.
def advance_partition(parts)
  index = parts.rindex { |part| part > 1 }
  return false if index.nil?

  # Znaleziony składnik i jedynki za nim rozkładamy od nowa.
  suffix = parts.slice!(index..)
  max_part = suffix.first - 1
  full_count, remainder = suffix.sum.divmod(max_part)
  parts.concat([max_part] * full_count)
  parts << remainder if remainder.positive?
  true
end

def main
  n = $stdin.read.to_i
  puts count_partitions(n)
  return unless n.between?(1, MAX_LISTED_N)

  parts = [n]
  loop do
    puts parts.join(' ')
    break unless advance_partition(parts)
  end
end

main if __FILE__ == $PROGRAM_NAME
