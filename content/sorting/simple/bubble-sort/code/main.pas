// Sortowanie bąbelkowe: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

procedure BubbleSort(var Values: array of Integer);
var
  Last, I, Larger: Integer;
  Swapped: Boolean;
begin
  // Elementy za indeksem Last stoją już na swoich miejscach.
  for Last := High(Values) downto 1 do
  begin
    Swapped := False;
    for I := 0 to Last - 1 do
      // Ostra nierówność zachowuje kolejność równych elementów.
      if Values[I] > Values[I + 1] then
      begin
        Larger := Values[I];
        Values[I] := Values[I + 1];
        Values[I + 1] := Larger;
        Swapped := True;
      end;
    if not Swapped then
      Break;
  end;
end;

var
  Values: array of Integer;
  Count, I: Integer;
begin
  Read(Count);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  BubbleSort(Values);

  for I := 0 to Count - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Values[I]);
  end;
  WriteLn;
end.
