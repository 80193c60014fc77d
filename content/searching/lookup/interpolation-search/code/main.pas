// Wyszukiwanie interpolacyjne: szacuje indeks klucza z jego wartości.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
program Main;

{$mode objfpc}{$H+}

// Wymaga Values[Left] < Key <= Values[Right], więc nie dzieli przez zero.
function EstimateIndex(const Values: array of Integer;
  Left, Right, Key: Integer): Integer;
var
  Offset, Span: Int64;
begin
  // W serii kopii klucza wzór cofałby się tylko o jedną komórkę.
  if (Values[Right - 1] = Key) and (Values[Right] = Key) then
    Exit(Left + (Right - Left) div 2);
  Offset := Int64(Key) - Values[Left];
  Span := Int64(Values[Right]) - Values[Left];
  Result := Left + Offset * (Right - Left) div Span;
end;

function InterpolationSearch(const Values: array of Integer;
  Key: Integer): Integer;
var
  Left, Right, Probe: Integer;
begin
  Left := 0;
  Right := High(Values);
  Result := -1;
  while (Left <= Right) and (Values[Left] <= Key) and (Key <= Values[Right]) do
  begin
    if Values[Left] = Key then
      Exit(Left);
    Probe := EstimateIndex(Values, Left, Right, Key);
    // Po trafieniu szukamy jeszcze wcześniejszej kopii klucza.
    if Values[Probe] = Key then
      Result := Probe;
    if Values[Probe] < Key then
      Left := Probe + 1
    else
      Right := Probe - 1;
  end;
end;

var
  Values: array of Integer;
  Count, QueryCount, Key, I: Integer;
begin
  Read(Count, QueryCount);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  for I := 1 to QueryCount do
  begin
    Read(Key);
    WriteLn(InterpolationSearch(Values, Key));
  end;
end.
