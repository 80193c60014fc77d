# Timsort: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.

MIN_MERGE = 64
MIN_GALLOP = 7

# Na stosie każda seria jest zakresem indeksów bez prawego końca.
def timsort!(values)
  min_run = values.size
  min_run = (min_run + 1) / 2 while min_run >= MIN_MERGE
  runs = []
  start = 0
  while start < values.size
    runs << build_run!(values, start, min_run)
    start = runs.last.end
    balance_stack!(values, runs)
  end
  merge_runs!(values, runs, runs.size - 2) while runs.size > 1
  values
end

def build_run!(values, start, min_run)
  stop = start + 1
  if stop < values.size && values[stop] < values[start]
    # Tylko serię ściśle malejącą da się odwrócić stabilnie.
    stop += 1 while stop < values.size && values[stop] < values[stop - 1]
    values[start...stop] = values.values_at(start...stop).reverse
  else
    stop += 1 while stop < values.size && values[stop] >= values[stop - 1]
  end
  # Zbyt krótką serię wydłużamy przez wstawianie binarne.
  while stop < values.size && stop - start < min_run
    key = values[stop]
    index = (start...stop).bsearch { |i| values[i] > key } || stop
    stop.downto(index + 1) { |i| values[i] = values[i - 1] }
    values[index] = key
    stop += 1
  end
  start...stop
end

def balance_stack!(values, runs)
  while runs.size > 1
    top = runs.size - 1
    if too_short?(runs, top - 2) || too_short?(runs, top - 3)
      # Środkową serię scalamy z krótszą sąsiadką.
      is_left_shorter = runs[top - 2].size < runs[top].size
      merge_runs!(values, runs, is_left_shorter ? top - 2 : top - 1)
    elsif runs[top - 1].size <= runs[top].size
      merge_runs!(values, runs, top - 1)
    else
      break
    end
  end
end

# Seria ma być dłuższa niż dwie następne razem.
def too_short?(runs, i)
  i >= 0 && runs[i].size <= runs[i + 1].size + runs[i + 2].size
end

def merge_runs!(values, runs, index)
  left = runs[index]
  right = runs.delete_at(index + 1)
  merge_ranges!(values, left.begin, right.begin, right.end)
  runs[index] = left.begin...right.end
end

def merge_ranges!(values, start, middle, stop)
  # Zwykły wycinek dzieliłby pamięć z tablicą, a pierwszy zapis
  # skopiowałby ją całą. Metoda values_at kopiuje tylko serię.
  buffer = values.values_at(start...middle)
  i = 0
  j = middle
  k = start
  left_wins = right_wins = 0
  while i < buffer.size && j < stop
    if buffer[i] <= values[j]
      left_wins += 1
      right_wins = 0
      block_end = i + 1
      if left_wins >= MIN_GALLOP
        block_end = find_block_end(buffer, block_end, buffer.size) do |value|
          value <= values[j]
        end
      end
      while i < block_end
        values[k] = buffer[i]
        i += 1
        k += 1
      end
    else
      right_wins += 1
      left_wins = 0
      block_end = j + 1
      if right_wins >= MIN_GALLOP
        block_end = find_block_end(values, block_end, stop) do |value|
          value < buffer[i]
        end
      end
      while j < block_end
        values[k] = values[j]
        j += 1
        k += 1
      end
    end
  end
  values[k...j] = buffer.drop(i)
end

# Galop: coraz dłuższe skoki zawężają zakres wyszukiwania binarnego.
def find_block_end(values, low, high)
  step = 1
  while step <= high - low
    probe = low + step - 1
    unless yield(values[probe])
      high = probe
      break
    end
    low = probe + 1
    step *= 2
  end
  (low...high).bsearch { |i| !yield(values[i]) } || high
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  puts timsort!(numbers.first(count)).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
