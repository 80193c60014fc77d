// Pokrycie zbioru: zachłanny algorytm aproksymacyjny.
// Wejście: n i m, a potem m zbiorów: rozmiar i elementy od 0 do n - 1.
// Wyjście: liczba wybranych zbiorów, a pod nią ich numery, albo BRAK.
program Main;

{$mode objfpc}{$H+}

type
  TIntegers = array of Integer;
  TSets = array of TIntegers;

function CountUncovered(const Elements: TIntegers;
  const Covered: array of Boolean): Integer;
var
  Element: Integer;
begin
  Result := 0;
  for Element in Elements do
    if not Covered[Element] then
      Inc(Result);
end;

// Zapisuje numery zbiorów w Chosen. Zwraca False, gdy pokrycia nie ma.
function GreedySetCover(N: Integer; const Sets: TSets;
  out Chosen: TIntegers): Boolean;
var
  Covered: array of Boolean;
  CoveredCount, BestIndex, BestGain, Gain, Element, I: Integer;
begin
  SetLength(Covered, N);
  CoveredCount := 0;
  Chosen := nil;
  while CoveredCount < N do
  begin
    BestIndex := -1;
    BestGain := 0;
    // Poprzedni wybór zmienił zyski, więc liczymy je od nowa.
    for I := 0 to High(Sets) do
    begin
      Gain := CountUncovered(Sets[I], Covered);
      if Gain > BestGain then
      begin
        BestIndex := I;
        BestGain := Gain;
      end;
    end;
    // Zerowy zysk znaczy, że pozostałych elementów nie zawiera żaden zbiór.
    if BestGain = 0 then
      Exit(False);
    Insert(BestIndex, Chosen, Length(Chosen));
    for Element in Sets[BestIndex] do
      Covered[Element] := True;
    Inc(CoveredCount, BestGain);
  end;
  Result := True;
end;

var
  Sets: TSets;
  Chosen: TIntegers;
  N, M, Size, I, J: Integer;
begin
  Read(N, M);
  SetLength(Sets, M);
  for I := 0 to M - 1 do
  begin
    Read(Size);
    SetLength(Sets[I], Size);
    for J := 0 to Size - 1 do
      Read(Sets[I, J]);
  end;

  if GreedySetCover(N, Sets, Chosen) then
  begin
    WriteLn(Length(Chosen));
    for I := 0 to High(Chosen) do
    begin
      if I > 0 then
        Write(' ');
      Write(Chosen[I]);
    end;
    WriteLn;
  end
  else
    WriteLn('BRAK');
end.
