' Trójki pitagorejskie: generuje je ze wzorów Euklidesa.
' Wejście: n, największa dozwolona przeciwprostokątna.
' Wyjście: liczba trójek, a pod nią trójki a < b < c, po jednej w wierszu.
Option Strict On

Imports System
Imports System.Collections.Generic

Module Program
    Structure Triple
        Public A, B, C As Integer
    End Structure

    Function PythagoreanTriples(n As Integer) As List(Of Triple)
        Dim triples As New List(Of Triple)
        Dim u As Integer = 2
        While u * u < n
            For v As Integer = 1 To u - 1
                ' Taka para dałaby wielokrotność innej trójki.
                If (u + v) Mod 2 = 0 OrElse ComputeGcd(u, v) <> 1 Then
                    Continue For
                End If
                Dim oddLeg As Integer = u * u - v * v
                Dim evenLeg As Integer = 2 * u * v
                Dim a As Integer = Math.Min(oddLeg, evenLeg)
                Dim b As Integer = Math.Max(oddLeg, evenLeg)
                Dim c As Integer = u * u + v * v
                ' Dla c > n ta pętla nie wykona się ani razu.
                For k As Integer = 1 To n \ c
                    triples.Add(
                        New Triple With {.A = k * a, .B = k * b, .C = k * c})
                Next
            Next
            u += 1
        End While
        Return triples
    End Function

    Function ComputeGcd(a As Integer, b As Integer) As Integer
        Return If(b = 0, a, ComputeGcd(b, a Mod b))
    End Function

    Sub Main()
        Dim n As Integer = Integer.Parse(Console.In.ReadToEnd())
        Dim triples As List(Of Triple) = PythagoreanTriples(n)
        Console.WriteLine(triples.Count)
        For Each triple As Triple In triples
            Console.WriteLine($"{triple.A} {triple.B} {triple.C}")
        Next
    End Sub
End Module
