# Zastępowanie stron: liczy braki stron dla czterech reguł wyboru ofiary.
# Wejście: n i liczba ramek k, a potem n numerów stron.
# Wyjście: liczby braków dla FIFO, LRU, OPT i algorytmu zegarowego.

POLICIES = %i[fifo lru opt].freeze

def find_next_use(pages, time)
  ((time + 1)...pages.size).find { |i| pages[i] == pages[time] } || pages.size
end

def count_page_faults(pages, frame_count, policy)
  frames = Array.new(frame_count)
  # Ofiarę wskazuje najmniejszy klucz, więc puste ramki idą pierwsze.
  keys = Array.new(frame_count, -1)
  fault_count = 0
  pages.each_with_index do |page, time|
    frame = frames.index(page)
    if frame.nil?
      fault_count += 1
      frame = keys.index(keys.min)
      frames[frame] = page
      keys[frame] = time
    end
    case policy
    when :lru then keys[frame] = time
    when :opt then keys[frame] = pages.size - find_next_use(pages, time)
    end
  end
  fault_count
end

def count_clock_faults(pages, frame_count)
  frames = Array.new(frame_count)
  referenced = Array.new(frame_count, false)
  hand = 0
  fault_count = 0
  pages.each do |page|
    frame = frames.index(page)
    if frame.nil?
      fault_count += 1
      # Najpóźniej po pełnym obiegu wskazówka trafi na wyzerowany bit.
      while referenced[hand]
        referenced[hand] = false
        hand = (hand + 1) % frame_count
      end
      frame = hand
      frames[frame] = page
      hand = (hand + 1) % frame_count
    end
    referenced[frame] = true
  end
  fault_count
end

def main
  _, frame_count, *pages = $stdin.read.split.map(&:to_i)
  fault_counts = POLICIES.map do |policy|
    count_page_faults(pages, frame_count, policy)
  end
  fault_counts << count_clock_faults(pages, frame_count)
  puts fault_counts.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
