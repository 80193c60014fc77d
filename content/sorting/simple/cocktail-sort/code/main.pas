// Sortowanie koktajlowe: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

procedure SwapValues(var First, Second: Integer);
var
  Saved: Integer;
begin
  Saved := First;
  First := Second;
  Second := Saved;
end;

procedure CocktailSort(var Values: array of Integer);
var
  Left, Right, LastSwap, I: Integer;
begin
  // Elementy spoza zakresu od Left do Right są już na swoich miejscach.
  Left := 0;
  Right := High(Values);
  while Left < Right do
  begin
    LastSwap := Left;
    for I := Left to Right - 1 do
      if Values[I] > Values[I + 1] then
      begin
        SwapValues(Values[I], Values[I + 1]);
        LastSwap := I;
      end;
    // Za ostatnią zamianą wszystko jest uporządkowane.
    Right := LastSwap;

    for I := Right downto Left + 1 do
      if Values[I - 1] > Values[I] then
      begin
        SwapValues(Values[I - 1], Values[I]);
        LastSwap := I;
      end;
    // Po przebiegu bez zamian granice się spotykają.
    Left := LastSwap;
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

  CocktailSort(Values);

  for I := 0 to Count - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Values[I]);
  end;
  WriteLn;
end.
