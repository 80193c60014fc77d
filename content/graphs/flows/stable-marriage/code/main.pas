// Algorytm Gale'a-Shapleya: stabilne skojarzenie najlepsze dla studentów.
// Wejście: n, potem n rankingów studentów i n rankingów firm.
// Wyjście: firmy przydzielone kolejnym studentom.
program Main;

{$mode objfpc}{$H+}

const
  None = -1;

type
  TIntegers = array of Integer;
  TPreferences = array of TIntegers;

function InvertPermutation(const Permutation: TIntegers): TIntegers;
var
  I: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Permutation));
  for I := 0 to High(Permutation) do
    Result[Permutation[I]] := I;
end;

function GaleShapley(
  const StudentPreferences, CompanyPreferences: TPreferences): TIntegers;
var
  // Pozycje w rankingach pozwalają porównać kandydatów w stałym czasie.
  Ranks: array of TIntegers;
  NextChoices, StudentOfCompany: TIntegers;
  N, Student, Company, Proposer, Current: Integer;
begin
  N := Length(StudentPreferences);
  SetLength(Ranks, N);
  SetLength(NextChoices, N);
  SetLength(StudentOfCompany, N);
  for Company := 0 to N - 1 do
  begin
    Ranks[Company] := InvertPermutation(CompanyPreferences[Company]);
    StudentOfCompany[Company] := None;
  end;
  for Student := 0 to N - 1 do
  begin
    Proposer := Student;
    repeat
      Company := StudentPreferences[Proposer, NextChoices[Proposer]];
      Inc(NextChoices[Proposer]);
      Current := StudentOfCompany[Company];
      if (Current = None) or
        (Ranks[Company, Proposer] < Ranks[Company, Current]) then
      begin
        StudentOfCompany[Company] := Proposer;
        // Dalej szuka wyparty kandydat, jeśli taki był.
        Proposer := Current;
      end;
    until Proposer = None;
  end;
  Result := InvertPermutation(StudentOfCompany);
end;

function ReadPreferences(N: Integer): TPreferences;
var
  I, J: Integer;
begin
  Result := nil;
  SetLength(Result, N, N);
  for I := 0 to N - 1 do
    for J := 0 to N - 1 do
      Read(Result[I, J]);
end;

var
  StudentPreferences, CompanyPreferences: TPreferences;
  Companies: TIntegers;
  N, Student: Integer;
begin
  Read(N);
  StudentPreferences := ReadPreferences(N);
  CompanyPreferences := ReadPreferences(N);

  Companies := GaleShapley(StudentPreferences, CompanyPreferences);

  for Student := 0 to N - 1 do
  begin
    if Student > 0 then
      Write(' ');
    Write(Companies[Student]);
  end;
  WriteLn;
end.
