// Nim i liczby Grundy'ego: znajduje wygrywający ruch w grze w zapałki.
// Wejście: k i k dozwolonych ruchów (k = 0 to Nim), q, q razy n i n stosów.
// Wyjście: dla każdej pozycji numer stosu i liczba zapałek albo BRAK.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  TIntegers = array of Integer;

  TMove = record
    PileIndex, Count: Integer;
  end;

// Zwraca fałsz, gdy pozycja jest przegrywająca.
function FindNimMove(const Piles: TIntegers; out WinningMove: TMove): Boolean;
var
  NimSum, Size, Target, I: Integer;
begin
  NimSum := 0;
  for Size in Piles do
    NimSum := NimSum xor Size;
  for I := 0 to High(Piles) do
  begin
    Target := Piles[I] xor NimSum;
    if Target < Piles[I] then
    begin
      WinningMove.PileIndex := I;
      WinningMove.Count := Piles[I] - Target;
      Exit(True);
    end;
  end;
  Result := False;
end;

function ComputeGrundyNumbers(const AllowedCounts: TIntegers;
  MaxSize: Integer): TIntegers;
var
  Reachable: array of Boolean;
  Size, Count, Mex, I: Integer;
begin
  Result := nil;
  SetLength(Result, MaxSize + 1);
  // Przy k ruchach mex nie przekracza k.
  SetLength(Reachable, Length(AllowedCounts) + 1);
  for Size := 0 to MaxSize do
  begin
    for I := 0 to High(Reachable) do
      Reachable[I] := False;
    for Count in AllowedCounts do
      if Count <= Size then
        Reachable[Result[Size - Count]] := True;
    Mex := 0;
    while Reachable[Mex] do
      Inc(Mex);
    Result[Size] := Mex;
  end;
end;

function FindGrundyMove(const Piles, AllowedCounts, Grundy: TIntegers;
  out WinningMove: TMove): Boolean;
var
  Values: TIntegers;
  NimMove: TMove;
  Size, Target, Count, I: Integer;
begin
  // Gramy w Nim na liczbach Grundy'ego, a potem szukamy prawdziwego ruchu.
  SetLength(Values, Length(Piles));
  for I := 0 to High(Piles) do
    Values[I] := Grundy[Piles[I]];
  Result := FindNimMove(Values, NimMove);
  if not Result then
    Exit;
  Size := Piles[NimMove.PileIndex];
  Target := Grundy[Size] - NimMove.Count;
  // Z definicji mex każda mniejsza wartość jest osiągalna.
  for Count in AllowedCounts do
    if (Count <= Size) and (Grundy[Size - Count] = Target) then
    begin
      WinningMove.PileIndex := NimMove.PileIndex;
      WinningMove.Count := Count;
      Exit;
    end;
end;

function ReadList: TIntegers;
var
  N, I: Integer;
begin
  Read(N);
  Result := nil;
  SetLength(Result, N);
  for I := 0 to N - 1 do
    Read(Result[I]);
end;

var
  AllowedCounts, Piles, Grundy: TIntegers;
  Positions: array of TIntegers;
  WinningMove: TMove;
  IsNim, IsWinning: Boolean;
  Q, MaxSize, Size, I: Integer;
begin
  AllowedCounts := ReadList;
  IsNim := Length(AllowedCounts) = 0;
  Read(Q);
  SetLength(Positions, Q);
  for I := 0 to Q - 1 do
    Positions[I] := ReadList;
  // Jedna tablica służy wszystkim pozycjom. Nim jej nie potrzebuje.
  MaxSize := 0;
  if not IsNim then
    for Piles in Positions do
      for Size in Piles do
        MaxSize := Max(MaxSize, Size);
  Grundy := ComputeGrundyNumbers(AllowedCounts, MaxSize);
  for Piles in Positions do
  begin
    if IsNim then
      IsWinning := FindNimMove(Piles, WinningMove)
    else
      IsWinning := FindGrundyMove(Piles, AllowedCounts, Grundy, WinningMove);
    if IsWinning then
      WriteLn(WinningMove.PileIndex, ' ', WinningMove.Count)
    else
      WriteLn('BRAK');
  end;
end.
