' Sito liniowe: wyznacza liczby pierwsze i najmniejsze dzielniki pierwsze.
' Wejście: n i q, a potem q liczb od 2 do n.
' Wyjście: wiersz liczb pierwszych do n i po wierszu czynników każdej liczby.
Option Strict On

Imports System
Imports System.Collections.Generic

NotInheritable Class LinearSieve
    Private ReadOnly smallestFactors As Integer()

    Public ReadOnly Property Primes As New List(Of Integer)

    Public Sub New(n As Integer)
        smallestFactors = New Integer(n) {}
        For i As Integer = 2 To n
            If smallestFactors(i) = 0 Then
                smallestFactors(i) = i
                Primes.Add(i)
            End If
            ' Tworzymy tylko iloczyny, których najmniejszym czynnikiem jest p.
            For Each p As Integer In Primes
                If p > smallestFactors(i) OrElse p * i > n Then
                    Exit For
                End If
                smallestFactors(p * i) = p
            Next
        Next
    End Sub

    Public Function FindFactors(value As Integer) As List(Of Integer)
        Dim factors As New List(Of Integer)
        While value > 1
            factors.Add(smallestFactors(value))
            value \= smallestFactors(value)
        End While
        Return factors
    End Function
End Class

Module Program
    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim sieve As New LinearSieve(Integer.Parse(tokens(0)))
        Dim queryCount As Integer = Integer.Parse(tokens(1))
        Console.WriteLine(String.Join(" ", sieve.Primes))
        For i As Integer = 0 To queryCount - 1
            Dim value As Integer = Integer.Parse(tokens(i + 2))
            Console.WriteLine(String.Join(" ", sieve.FindFactors(value)))
        Next
    End Sub
End Module
