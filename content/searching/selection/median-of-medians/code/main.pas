// Magiczne piątki: wybiera liczbę o indeksie k w kolejności niemalejącej.
// Wejście: n i q, potem n liczb oraz q indeksów k, 0 <= k < n.
// Wyjście: wybrana liczba dla każdego k, w osobnym wierszu.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections;

const
  GroupSize = 5;

type
  TValues = array of Integer;
  TValuesHelper = specialize TArrayHelper<Integer>;

function FindMedianOfMedians(const Values: TValues): Integer; forward;

// Copy samo skraca ostatnią grupę, jeśli brakuje jej elementów.
function GetSortedGroup(const Values: TValues; Start: Integer): TValues;
begin
  Result := Copy(Values, Start, GroupSize);
  TValuesHelper.Sort(Result);
end;

function SelectByMedians(const Values: TValues; K: Integer): Integer;
var
  Smaller: TValues = nil;
  Larger: TValues = nil;
  SmallerCount: Integer = 0;
  LargerCount: Integer = 0;
  Pivot, Value, LargerStart: Integer;
begin
  if Length(Values) <= GroupSize then
    Exit(GetSortedGroup(Values, 0)[K]);
  Pivot := FindMedianOfMedians(Values);
  SetLength(Smaller, Length(Values));
  SetLength(Larger, Length(Values));
  // Kopie elementu osiowego nie trafiają do żadnej z części.
  for Value in Values do
    if Value < Pivot then
    begin
      Smaller[SmallerCount] := Value;
      Inc(SmallerCount);
    end
    else if Value > Pivot then
    begin
      Larger[LargerCount] := Value;
      Inc(LargerCount);
    end;
  SetLength(Smaller, SmallerCount);
  SetLength(Larger, LargerCount);

  LargerStart := Length(Values) - LargerCount;
  if K < SmallerCount then
    Result := SelectByMedians(Smaller, K)
  else if K >= LargerStart then
    Result := SelectByMedians(Larger, K - LargerStart)
  else
    Result := Pivot;
end;

// Po każdej stronie wyniku leży najwyżej 7n/10 + 2 spośród n liczb.
function FindMedianOfMedians(const Values: TValues): Integer;
var
  Medians: TValues = nil;
  Group: TValues;
  I: Integer;
begin
  SetLength(Medians, (Length(Values) + GroupSize - 1) div GroupSize);
  for I := 0 to High(Medians) do
  begin
    Group := GetSortedGroup(Values, I * GroupSize);
    Medians[I] := Group[Length(Group) div 2];
  end;
  // Sortowanie wszystkich median zepsułoby czas liniowy.
  Result := SelectByMedians(Medians, Length(Medians) div 2);
end;

var
  Values: TValues;
  Count, QueryCount, K, I: Integer;
begin
  Read(Count, QueryCount);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  for I := 1 to QueryCount do
  begin
    Read(K);
    WriteLn(SelectByMedians(Values, K));
  end;
end.
