' Maszyna Turinga: wykonuje podane reguły, najwyżej t kroków.
' Wejście: m i t, m reguł (stan, symbol, nowy stan, zapis, L lub P) i słowo.
' Wyjście: czy stanęła (TAK lub NIE), stan i liczba kroków, zawartość taśmy.
Option Strict On

Imports System
Imports System.Collections.Generic

Module Program
    Const Blank As Char = "_"c

    Structure Rule
        Public NextState As Integer
        Public WrittenSymbol As Char
        Public Shift As Integer
    End Structure

    Structure Outcome
        Public Halted As Boolean
        Public State As Integer
        Public StepCount As Integer
        Public Tape As String
    End Structure

    Function RunTuringMachine(rules As Dictionary(Of (Integer, Char), Rule),
                              word As String, stepLimit As Integer) As Outcome
        ' W t krokach głowica nie odejdzie dalej niż o t komórek.
        Dim padding As New String(Blank, stepLimit)
        Dim tape As Char() = (padding & word & padding).ToCharArray()
        Dim head As Integer = stepLimit
        Dim state As Integer = 0
        Dim stepCount As Integer = 0
        Dim rule As Rule
        While stepCount < stepLimit AndAlso
              rules.TryGetValue((state, tape(head)), rule)
            tape(head) = rule.WrittenSymbol
            head += rule.Shift
            state = rule.NextState
            stepCount += 1
        End While
        Return New Outcome With {
            .Halted = Not rules.ContainsKey((state, tape(head))),
            .State = state,
            .StepCount = stepCount,
            .Tape = New String(tape).Trim(Blank)
        }
    End Function

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim ruleCount As Integer = Integer.Parse(tokens.Dequeue())
        Dim stepLimit As Integer = Integer.Parse(tokens.Dequeue())
        Dim rules As New Dictionary(Of (Integer, Char), Rule)
        For i As Integer = 1 To ruleCount
            Dim state As Integer = Integer.Parse(tokens.Dequeue())
            Dim symbol As Char = Char.Parse(tokens.Dequeue())
            rules((state, symbol)) = New Rule With {
                .NextState = Integer.Parse(tokens.Dequeue()),
                .WrittenSymbol = Char.Parse(tokens.Dequeue()),
                .Shift = If(tokens.Dequeue() = "P", 1, -1)
            }
        Next
        Dim word As String = tokens.Dequeue()

        Dim outcome As Outcome = RunTuringMachine(rules, word, stepLimit)
        Console.WriteLine(If(outcome.Halted, "TAK", "NIE"))
        Console.WriteLine($"{outcome.State} {outcome.StepCount}")
        Console.WriteLine(If(outcome.Tape.Length = 0, "_", outcome.Tape))
    End Sub
End Module
