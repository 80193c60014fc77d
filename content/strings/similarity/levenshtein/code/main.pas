// Odległość Levenshteina: najmniej operacji zmieniających napis a w napis b.
// Wejście: dwa wiersze, a i b.
// Wyjście: odległość, a pod nią decyzje: = zostaw, Z zamień, U usuń, W wstaw.
program Main;

{$mode objfpc}{$H+}

uses
  StrUtils;

const
  MoveKeep = '=';
  MoveReplace = 'Z';
  MoveDelete = 'U';
  MoveInsert = 'W';

type
  // Pole [I, J] to ostatnia decyzja dla prefiksów o długościach I oraz J.
  TMoveTable = array of array of Char;

  TSolution = record
    Distance: Integer;
    Script: string;
  end;

function TraceScript(const Moves: TMoveTable; I, J: Integer): string;
var
  LastMove: Char;
begin
  Result := '';
  while (I > 0) or (J > 0) do
  begin
    LastMove := Moves[I, J];
    Result := Result + LastMove;
    // Wstawienie nie zużywa znaku z A, usunięcie nie zużywa znaku z B.
    if LastMove <> MoveInsert then
      Dec(I);
    if LastMove <> MoveDelete then
      Dec(J);
  end;
  Result := ReverseString(Result);
end;

function ComputeLevenshtein(const A, B: string): TSolution;
var
  Previous: array of Integer = nil;
  Current: array of Integer = nil;
  Moves: TMoveTable = nil;
  I, J: Integer;
begin
  SetLength(Previous, Length(B) + 1);
  SetLength(Current, Length(B) + 1);
  SetLength(Moves, Length(A) + 1, Length(B) + 1);
  for J := 0 to Length(B) do
  begin
    Previous[J] := J;
    Moves[0, J] := MoveInsert;
  end;
  for I := 1 to Length(A) do
  begin
    Current[0] := I;
    Moves[I, 0] := MoveDelete;
    for J := 1 to Length(B) do
    begin
      Current[J] := Previous[J - 1];
      Moves[I, J] := MoveKeep;
      // Znaki mają indeksy od 1, więc prefiks długości I kończy się na A[I].
      if A[I] <> B[J] then
      begin
        Inc(Current[J]);
        Moves[I, J] := MoveReplace;
      end;
      if Previous[J] + 1 < Current[J] then
      begin
        Current[J] := Previous[J] + 1;
        Moves[I, J] := MoveDelete;
      end;
      if Current[J - 1] + 1 < Current[J] then
      begin
        Current[J] := Current[J - 1] + 1;
        Moves[I, J] := MoveInsert;
      end;
    end;
    Previous := Copy(Current);
  end;
  Result.Distance := Previous[Length(B)];
  Result.Script := TraceScript(Moves, Length(A), Length(B));
end;

var
  A, B: string;
  Solution: TSolution;
begin
  ReadLn(A);
  ReadLn(B);
  Solution := ComputeLevenshtein(A, B);
  WriteLn(Solution.Distance);
  WriteLn(Solution.Script);
end.
