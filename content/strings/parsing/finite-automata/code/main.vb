' Deterministyczny automat skończony ze stanem początkowym 0.
' Wejście: k i alfabet, k wierszy (przejścia, akceptacja 0/1), m, m słów.
' Wyjście: dla każdego słowa TAK, gdy automat je akceptuje, albo NIE.
Option Strict On

Imports System
Imports System.Collections.Generic

Class FiniteAutomaton
    Private ReadOnly _transitions As New List(Of Dictionary(Of Char, Integer))
    Private ReadOnly _accepting As New List(Of Boolean)

    ' Stany dostają kolejne numery, począwszy od 0.
    Public Sub AddState(
        targets As Dictionary(Of Char, Integer), isAccepting As Boolean
    )
        _transitions.Add(targets)
        _accepting.Add(isAccepting)
    End Sub

    Public Function AcceptsWord(word As String) As Boolean
        Dim state As Integer = 0
        For Each symbol As Char In word
            ' Brak przejścia działa jak wejście do stanu martwego.
            If Not _transitions(state).ContainsKey(symbol) Then Return False
            state = _transitions(state)(symbol)
        Next
        Return _accepting(state)
    End Function
End Class

Module Program
    Private Function ReadTokens() As String()
        Dim line As String = Console.ReadLine()
        Return line.Split(" "c, StringSplitOptions.RemoveEmptyEntries)
    End Function

    Private Function ReadAutomaton() As FiniteAutomaton
        Dim header As String() = ReadTokens()
        Dim stateCount As Integer = Integer.Parse(header(0))
        Dim alphabet As String = header(1)
        Dim automaton As New FiniteAutomaton
        For state As Integer = 0 To stateCount - 1
            Dim row As String() = ReadTokens()
            Dim targets As New Dictionary(Of Char, Integer)
            For i As Integer = 0 To alphabet.Length - 1
                targets(alphabet(i)) = Integer.Parse(row(i))
            Next
            automaton.AddState(targets, row(alphabet.Length) = "1")
        Next
        Return automaton
    End Function

    Sub Main()
        Dim automaton As FiniteAutomaton = ReadAutomaton()
        Dim wordCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To wordCount
            Dim word As String = Console.ReadLine()
            Console.WriteLine(If(automaton.AcceptsWord(word), "TAK", "NIE"))
        Next
    End Sub
End Module
