' Najdłuższe wspólne podsłowo, czyli spójny fragment obu napisów.
' Wejście: dwa wiersze, a i b.
' Wyjście: długość podsłowa, a pod nią samo podsłowo.
Option Strict On

Imports System

Module Program
    Function FindLongestCommonSubstring(a As String, b As String) As String
        ' Pole j: długość wspólnego sufiksu prefiksów o długościach i oraz j.
        Dim suffixLengths(b.Length) As Integer
        Dim bestLength As Integer = 0
        Dim bestEnd As Integer = 0
        For i As Integer = 1 To a.Length
            ' Malejąco, bo pole j - 1 musi pochodzić z poprzedniego wiersza.
            For j As Integer = b.Length To 1 Step -1
                Dim isEqual As Boolean = a(i - 1) = b(j - 1)
                suffixLengths(j) = If(isEqual, suffixLengths(j - 1) + 1, 0)
                If suffixLengths(j) > bestLength Then
                    bestLength = suffixLengths(j)
                    bestEnd = i
                End If
            Next
        Next
        Return a.Substring(bestEnd - bestLength, bestLength)
    End Function

    Sub Main()
        Dim a As String = If(Console.ReadLine(), "")
        Dim b As String = If(Console.ReadLine(), "")
        Dim substring As String = FindLongestCommonSubstring(a, b)
        Console.WriteLine(substring.Length)
        Console.WriteLine(substring)
    End Sub
End Module
