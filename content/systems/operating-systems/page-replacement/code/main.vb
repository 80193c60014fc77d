' Zastępowanie stron: liczy braki stron dla czterech reguł wyboru ofiary.
' Wejście: n i liczba ramek k, a potem n numerów stron.
' Wyjście: liczby braków dla FIFO, LRU, OPT i algorytmu zegarowego.
Option Strict On

Imports System
Imports System.Linq

Enum Policy
    Fifo
    Lru
    Opt
End Enum

Module Program
    Const NoPage As Integer = -1

    Function FindNextUse(pages As Integer(), time As Integer) As Integer
        Dim nextUse As Integer = Array.IndexOf(pages, pages(time), time + 1)
        Return If(nextUse = -1, pages.Length, nextUse)
    End Function

    Function CountPageFaults(pages As Integer(), frameCount As Integer,
                             policy As Policy) As Integer
        Dim frames = Enumerable.Repeat(NoPage, frameCount).ToArray()
        ' Ofiarę wskazuje najmniejszy klucz, więc puste ramki idą pierwsze.
        Dim keys = Enumerable.Repeat(-1, frameCount).ToArray()
        Dim faultCount As Integer = 0
        For time As Integer = 0 To pages.Length - 1
            Dim frame As Integer = Array.IndexOf(frames, pages(time))
            If frame = -1 Then
                faultCount += 1
                frame = Array.IndexOf(keys, keys.Min())
                frames(frame) = pages(time)
                keys(frame) = time
            End If
            If policy = Policy.Lru Then
                keys(frame) = time
            ElseIf policy = Policy.Opt Then
                keys(frame) = pages.Length - FindNextUse(pages, time)
            End If
        Next
        Return faultCount
    End Function

    Function CountClockFaults(pages As Integer(),
                              frameCount As Integer) As Integer
        Dim frames = Enumerable.Repeat(NoPage, frameCount).ToArray()
        Dim referenced(frameCount - 1) As Boolean
        Dim hand As Integer = 0
        Dim faultCount As Integer = 0
        For Each page As Integer In pages
            Dim frame As Integer = Array.IndexOf(frames, page)
            If frame = -1 Then
                faultCount += 1
                ' Najpóźniej po pełnym obiegu wskazówka trafi na wyzerowany bit.
                While referenced(hand)
                    referenced(hand) = False
                    hand = (hand + 1) Mod frameCount
                End While
                frame = hand
                frames(frame) = page
                hand = (hand + 1) Mod frameCount
            End If
            referenced(frame) = True
        Next
        Return faultCount
    End Function

    Sub Main()
        Dim numbers As Integer() = (
            From token In Console.In.ReadToEnd().Split()
            Where token.Length > 0
            Select Integer.Parse(token)).ToArray()
        Dim frameCount As Integer = numbers(1)
        Dim pages As Integer() = numbers.Skip(2).ToArray()
        For Each policy As Policy In [Enum].GetValues(Of Policy)()
            Console.Write($"{CountPageFaults(pages, frameCount, policy)} ")
        Next
        Console.WriteLine(CountClockFaults(pages, frameCount))
    End Sub
End Module
