// Metoda gąsienicy: najdłuższy fragment o sumie nie większej niż limit.
// Wejście: n i limit, a potem n liczb nieujemnych.
// Wyjście: długość tego fragmentu.
program Main;

{$mode objfpc}{$H+}

// Elementy i limit muszą być nieujemne.
function FindLongestWindow(const Values: array of Integer;
  Limit: Int64): Integer;
var
  Left, Right: Integer;
  WindowSum: Int64;
begin
  Result := 0;
  WindowSum := 0;
  Left := 0;
  for Right := 0 to High(Values) do
  begin
    WindowSum := WindowSum + Values[Right];
    // Pusty fragment ma sumę 0, więc Left nie przekroczy Right + 1.
    while WindowSum > Limit do
    begin
      WindowSum := WindowSum - Values[Left];
      Inc(Left);
    end;
    if Right - Left + 1 > Result then
      Result := Right - Left + 1;
  end;
end;

var
  Values: array of Integer;
  Count, I: Integer;
  Limit: Int64;
begin
  Read(Count, Limit);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  WriteLn(FindLongestWindow(Values, Limit));
end.
