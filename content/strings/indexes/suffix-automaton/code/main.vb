' Automat sufiksowy: zlicza różne podsłowa i wystąpienia wzorców.
' Wejście: wiersz z tekstem, q i q niepustych wzorców; litery od a do z.
' Wyjście: liczba różnych podsłów, a potem liczba wystąpień każdego wzorca.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Class SuffixAutomaton
    Private Class State
        Public Transitions As New Dictionary(Of Char, State)
        Public Link As State
        ' Długość najdłuższego podsłowa w tym stanie.
        Public Length As Integer
        Public OccurrenceCount As Integer
    End Class

    Private ReadOnly _root As New State
    ' Stany inne niż początkowy; każdy z nich ma łącze.
    Private ReadOnly _states As New List(Of State)

    Public Sub New(text As String)
        Dim last As State = _root
        For Each letter As Char In text
            last = AppendLetter(last, letter)
        Next
        ' Łącze prowadzi do krótszego stanu, więc sumujemy od najdłuższych.
        For Each state As State In _states.OrderBy(Function(v) -v.Length)
            state.Link.OccurrenceCount += state.OccurrenceCount
        Next
    End Sub

    Public Function CountSubstrings() As Long
        Return _states.Sum(Function(v) CLng(v.Length - v.Link.Length))
    End Function

    Public Function CountOccurrences(pattern As String) As Integer
        Dim state As State = _root
        For Each letter As Char In pattern
            If Not state.Transitions.TryGetValue(letter, state) Then
                Return 0
            End If
        Next
        Return state.OccurrenceCount
    End Function

    Private Function AppendLetter(last As State, letter As Char) As State
        Dim current As New State With {
            .Length = last.Length + 1,
            .OccurrenceCount = 1
        }
        _states.Add(current)
        Dim p As State = last
        While p IsNot Nothing AndAlso p.Transitions.TryAdd(letter, current)
            p = p.Link
        End While
        current.Link = If(p Is Nothing, _root, SplitState(p, letter))
        Return current
    End Function

    ' Zwraca cel przejścia lub jego klon, gdy cel ma za długie podsłowa.
    Private Function SplitState(p As State, letter As Char) As State
        Dim q As State = p.Transitions(letter)
        If q.Length = p.Length + 1 Then
            Return q
        End If
        Dim clone As New State With {
            .Transitions = New Dictionary(Of Char, State)(q.Transitions),
            .Link = q.Link,
            .Length = p.Length + 1
        }
        _states.Add(clone)
        q.Link = clone
        While p IsNot Nothing AndAlso p.Transitions(letter) Is q
            p.Transitions(letter) = clone
            p = p.Link
        End While
        Return clone
    End Function
End Class

Module Program
    Sub Main()
        Dim automaton As New SuffixAutomaton(Console.ReadLine())
        Console.WriteLine(automaton.CountSubstrings())
        Dim q As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To q
            Console.WriteLine(automaton.CountOccurrences(Console.ReadLine()))
        Next
    End Sub
End Module
